import { MODES, type Mode } from '@scorelark/client-core'
import Drum from 'lucide-react-native/icons/drum'
import Guitar from 'lucide-react-native/icons/guitar'
import Layers from 'lucide-react-native/icons/layers'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import Piano from 'lucide-react-native/icons/piano'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { OptionGrid } from '../../components/OptionGrid'

const MODE_ICONS = {
  multi: Layers,
  single: Guitar,
  rock: Drum,
  ensemble: Users,
  arrangement: Piano,
  leadSheet: MicVocal,
}

export function ModePicker({ value, onChange }: { value: Mode; onChange: (mode: Mode) => void }) {
  const { t } = useTranslation()
  const options = MODES.map((mode) => ({
    value: mode,
    icon: MODE_ICONS[mode],
    label: t(`modes.${mode}.name`),
    description: t(`modes.${mode}.description`),
  }))
  return (
    <OptionGrid label={t('settings.mode')} options={options} value={value} onChange={onChange} />
  )
}
