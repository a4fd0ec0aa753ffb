import { spacing } from '@scorelark/client-core'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles, MAX_CONTENT_WIDTH } from '../theme'
import { TopBar, type TopBarProps } from './TopBar'

interface ScreenProps extends TopBarProps {
  /** Stays between the top bar and the content. */
  banner?: ReactNode
  /** The main actions, which stay above the home indicator and the keyboard. */
  footer?: ReactNode
  /** Puts the children in a padded, scrolling column. Otherwise they fill the screen. */
  isScrollable?: boolean
  children: ReactNode
}

export function Screen({ banner, footer, isScrollable, children, ...topBarProps }: ScreenProps) {
  const styles = useStyles()
  const { top, right, bottom, left } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView
      // Android is edge-to-edge, so its window does not resize for the keyboard either.
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <TopBar {...topBarProps} />
      {banner}
      {isScrollable ? (
        <ScrollView
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <View style={[Boolean(footer) && styles.footerBar, { paddingBottom: bottom }]}>
        {Boolean(footer) && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  scrollContent: { flexGrow: 1, gap: spacing.xl - spacing.xs, padding: spacing.lg },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}))
