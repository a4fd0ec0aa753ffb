import { logo, spacing } from '@scorelark/client-core'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '../theme'
import { AppText, MAX_PINNED_FONT_SCALE } from './AppText'

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.logo}>
      <Svg width={size} height={size} viewBox={logo.viewBox}>
        <Path d={logo.path} fill={colors.primary} fillRule="evenodd" />
      </Svg>
    </View>
  )
}

/** The `headerLeft` of a screen that has no Back button. */
export function LogoTitle({ title }: { title: string }) {
  return (
    <View style={styles.title}>
      <Logo size={30} />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {title}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
})
