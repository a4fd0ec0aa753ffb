import { spacing } from '@scorelark/client-core'
import { StyleSheet, View } from 'react-native'
import { Button, type ButtonProps } from './Button'

/** Buttons side by side. When their labels do not fit, they stack with the last one on top. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <View style={styles.row}>
      {buttons.map((buttonProps) => (
        <Button key={buttonProps.label} {...buttonProps} style={styles.button} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
})
