import { CommonActions, useNavigation } from '@react-navigation/native'
import { spacing } from '@scorelark/client-core'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { AppText, MAX_PINNED_FONT_SCALE } from './AppText'
import { IconButton } from './IconButton'

export interface TopBarProps {
  title?: string
  subtitle?: string
  /** Replaces the Back button. */
  headerLeft?: ReactNode
  headerRight?: ReactNode
}

export function TopBar({ title, subtitle, headerLeft = <BackButton />, headerRight }: TopBarProps) {
  return (
    <View style={styles.bar}>
      {headerLeft}
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {headerRight}
    </View>
  )
}

function BackButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  // A view link has no screen below it after a sign-in: Back then opens the stack's first screen.
  function goBack() {
    navigation.dispatch((state) =>
      state.index > 0
        ? CommonActions.goBack()
        : CommonActions.reset({ routes: [{ name: state.routeNames[0] }] })
    )
  }

  const icon = Platform.OS === 'ios' ? ChevronLeft : ArrowLeft
  return <IconButton icon={icon} label={t('actions.back')} onPress={goBack} />
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
})
