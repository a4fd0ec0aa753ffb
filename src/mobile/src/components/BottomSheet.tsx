import { radii, spacing } from '@scorelark/client-core'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { createStyles, MAX_CONTENT_WIDTH } from '../theme'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'

const DISMISS_DISTANCE = 80

interface BottomSheetProps {
  isVisible: boolean
  title: string
  onClose: () => void
  /** Called once the sheet is gone: open another sheet or a dialog from here. */
  onClosed?: () => void
  /** Stays above the scrolling content, for example a search field. */
  toolbar?: ReactNode
  footer?: ReactNode
  /** Keeps the height constant while the content changes. */
  isFullHeight?: boolean
  children: ReactNode
}

export function BottomSheet(props: BottomSheetProps) {
  return (
    <Overlay
      isVisible={props.isVisible}
      label={props.title}
      onClose={props.onClose}
      onClosed={props.onClosed}
      renderContent={(progress) => <SheetPanel {...props} progress={progress} />}
    />
  )
}

function SheetPanel({
  title,
  onClose,
  toolbar,
  footer,
  isFullHeight,
  children,
  progress,
}: BottomSheetProps & { progress: SharedValue<number> }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const windowHeight = useWindowDimensions().height
  const dragDistance = useSharedValue(0)
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: (event) => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: () => {
      if (dragDistance.get() > DISMISS_DISTANCE) scheduleOnRN(onClose)
      dragDistance.set(withTiming(0))
    },
  })
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }))

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { paddingBottom: bottom },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  )
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '94%',
    marginTop: 'auto',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.12)',
  },
  fullHeight: { height: '100%' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, borderTopWidth: 1, borderColor: colors.border },
}))
