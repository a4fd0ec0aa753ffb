import { StyleSheet, Switch, View } from 'react-native'
import { useTheme } from '../theme'
import { ListRow, type ListRowProps } from './ListRow'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the control; the platform's switch only shows its state. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme()
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        thumbColor={colors.paper}
        trackColor={{ false: colors.borderStrong, true: colors.primary }}
      />
    </View>
  )
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      trailing={indicator}
      onPress={() => onChange(!value)}
    />
  )
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } })
