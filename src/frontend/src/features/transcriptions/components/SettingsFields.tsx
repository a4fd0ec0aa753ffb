import { DIFFICULTIES, MODES, type SettingsForm } from '@scorelark/client-core'
import { GuitarElectric, Layers, MicVocal, Music2, Piano, UsersRound } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { OptionCards } from '@/components/OptionCards'
import { SegmentedControl } from '@/components/SegmentedControl'
import { TextField } from '@/components/TextField'
import { InstrumentFields } from './InstrumentFields'
import { MoreOptions } from './MoreOptions'

const MODE_ICONS = {
  multi: Layers,
  single: Music2,
  rock: GuitarElectric,
  ensemble: UsersRound,
  arrangement: Piano,
  leadSheet: MicVocal,
}

export function SettingsFields({ form }: { form: SettingsForm }) {
  const { t } = useTranslation()
  const { values, errors, rules, setValue } = form
  const modeOptions = MODES.map((mode) => ({
    value: mode,
    icon: MODE_ICONS[mode],
    label: t(`modes.${mode}.name`),
    description: t(`modes.${mode}.description`),
  }))

  return (
    <>
      <OptionCards
        label={t('settings.mode')}
        options={modeOptions}
        value={values.mode}
        onChange={form.setMode}
      />
      <InstrumentFields form={form} />
      {rules.hasDifficulty && (
        <SegmentedControl
          label={t('settings.difficulty')}
          options={DIFFICULTIES.map((value) => ({ value, label: t(`difficulties.${value}`) }))}
          value={values.difficulty}
          onChange={(difficulty) => setValue('difficulty', difficulty)}
        />
      )}
      <TextField
        label={t('settings.title')}
        autoComplete="off"
        value={values.title}
        error={errors.title}
        onChange={(title) => setValue('title', title)}
      />
      <MoreOptions form={form} />
    </>
  )
}
