import { spacing } from '@scorelark/client-core'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'

interface HeadlineProps {
  title: string
  message: string
  align?: 'center'
}

export function Headline({ title, message, align }: HeadlineProps) {
  return (
    <View style={styles.headline}>
      <AppText role="heading" variant="title" align={align}>
        {title}
      </AppText>
      <AppText color="textMuted" align={align}>
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({ headline: { gap: spacing.xs } })
