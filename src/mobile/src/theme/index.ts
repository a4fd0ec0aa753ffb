import { colors, type Colors } from '@scorelark/client-core'
import { StyleSheet, useColorScheme } from 'react-native'

export type ColorName = keyof Colors

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'info' | 'warning' | 'danger' | 'success'

export interface Theme {
  colors: Colors
  isDark: boolean
}

/** Each name is both the font's file name (Android) and its PostScript name (iOS). */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
}

/** Forms and sheets are no wider than this on a tablet or in landscape. */
export const MAX_CONTENT_WIDTH = 600

export const stateStyles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
})

export function useTheme(): Theme {
  const isDark = useColorScheme() === 'dark'
  return { colors: isDark ? colors.dark : colors.light, isDark }
}

/** Returns a hook that selects the style sheet of the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(colors.light))
  const darkStyles = StyleSheet.create(buildStyles(colors.dark))
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
