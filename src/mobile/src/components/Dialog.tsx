import { radii, spacing } from '@scorelark/client-core'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { createStyles } from '../theme'
import { AppText } from './AppText'
import { ButtonRow } from './ButtonRow'
import { ErrorBanner } from './ErrorBanner'
import { Overlay } from './Overlay'

interface DialogProps {
  isVisible: boolean
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  /** The error that the confirmed action threw. */
  error?: unknown
  onConfirm: () => void
  onCancel: () => void
  onClosed?: () => void
  children?: ReactNode
}

export function Dialog(props: DialogProps) {
  return (
    <Overlay
      isVisible={props.isVisible}
      label={props.title}
      onClose={props.onCancel}
      onClosed={props.onClosed}
      renderContent={(progress) => <DialogPanel {...props} progress={progress} />}
    />
  )
}

function DialogPanel({ progress, ...props }: DialogProps & { progress: SharedValue<number> }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.96, 1]) }],
  }))
  return (
    <Animated.View onAccessibilityEscape={props.onCancel} style={[styles.panel, fadeStyle]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {props.title}
          </AppText>
          {props.message !== undefined && <AppText color="textMuted">{props.message}</AppText>}
        </View>
        {props.children}
        <ErrorBanner error={props.error} />
        <ButtonRow
          buttons={[
            {
              variant: 'secondary',
              label: props.cancelLabel ?? t('actions.cancel'),
              onPress: props.onCancel,
            },
            {
              variant: props.isDestructive ? 'danger' : 'primary',
              label: props.confirmLabel,
              isLoading: props.isLoading,
              onPress: props.onConfirm,
            },
          ]}
        />
      </ScrollView>
    </Animated.View>
  )
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '94%',
    marginVertical: 'auto',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  text: { gap: spacing.sm },
}))
