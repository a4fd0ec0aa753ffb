import { spacing } from '@scorelark/client-core'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

interface StepperProps {
  label: string
  value: number
  min: number
  max: number
  step?: number
  valueText?: string
  onChange: (value: number) => void
}

export function Stepper({ label, value, min, max, step = 1, valueText, onChange }: StepperProps) {
  const { t } = useTranslation('mobile')
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <IconButton
        variant="tinted"
        icon={Minus}
        label={t('controls.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        isTabular
        style={styles.value}
      >
        {valueText ?? value}
      </AppText>
      <IconButton
        variant="tinted"
        icon={Plus}
        label={t('controls.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  value: { minWidth: 52 },
})
