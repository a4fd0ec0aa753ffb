import { typography } from '@scorelark/client-core'
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'
import { fontFamilies, useTheme, type ColorName } from '../theme'

// The family selects the weight: with `fontWeight`, Android would embolden the face again.
function buildTextStyle(size: keyof typeof typography, fontFamily: string): TextStyle {
  const { fontSize, lineHeight } = typography[size]
  return { fontSize, lineHeight, fontFamily }
}

const variantStyles = StyleSheet.create({
  title: { ...buildTextStyle('title', fontFamilies.bold), letterSpacing: -0.4 },
  heading: { ...buildTextStyle('heading', fontFamilies.semibold), letterSpacing: -0.2 },
  body: buildTextStyle('body', fontFamilies.regular),
  bodyStrong: buildTextStyle('body', fontFamilies.semibold),
  secondary: buildTextStyle('secondary', fontFamilies.regular),
  secondaryStrong: buildTextStyle('secondary', fontFamilies.semibold),
  caption: buildTextStyle('caption', fontFamilies.regular),
  captionStrong: buildTextStyle('caption', fontFamilies.semibold),
})

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } })

export const MAX_FONT_SCALE = 2
/** For text in a bar or a button that does not scroll, and would crowd out the content. */
export const MAX_PINNED_FONT_SCALE = 1.4

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variantStyles
  color?: ColorName
  align?: TextStyle['textAlign']
  isTabular?: boolean
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}
