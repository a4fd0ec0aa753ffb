import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import { createStyles } from '../theme'
import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'

const INDICATOR_SIZE = 22

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'role'> {
  role?: 'radio' | 'checkbox'
  isChecked: boolean
  onPress: () => void
}

export function ChoiceRow({ role = 'radio', ...rowProps }: ChoiceRowProps) {
  const styles = useStyles()
  const indicator = (
    <View style={[styles.indicator, styles[role], rowProps.isChecked && styles.checked]}>
      {rowProps.isChecked && <Icon icon={Check} color="onPrimary" size={15} />}
    </View>
  )
  return <ListRow {...rowProps} role={role} trailing={indicator} />
}

const useStyles = createStyles((colors) => ({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  radio: { borderRadius: INDICATOR_SIZE / 2 },
  checkbox: { borderRadius: 6 },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
