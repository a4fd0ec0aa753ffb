import { Minus, Plus } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { IconButton } from './IconButton'
import './Stepper.css'

interface StepperProps {
  label: string
  valueText: string | number
  canDecrease?: boolean
  canIncrease?: boolean
  onStep: (direction: 1 | -1) => void
}

export function Stepper({
  label,
  valueText,
  canDecrease = true,
  canIncrease = true,
  onStep,
}: StepperProps) {
  const { t } = useTranslation('browser')
  return (
    <div className="stepper" role="group" aria-label={label}>
      <IconButton
        icon={Minus}
        label={t('decrease', { label })}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <output className="stepper__value">{valueText}</output>
      <IconButton
        icon={Plus}
        label={t('increase', { label })}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </div>
  )
}
