import { spacing } from '@scorelark/client-core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'

interface SectionProps {
  title: string
  hint?: string
  children?: ReactNode
}

export function Section({ title, hint, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="secondaryStrong">
        {title}
      </AppText>
      {children}
      {hint !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } })
