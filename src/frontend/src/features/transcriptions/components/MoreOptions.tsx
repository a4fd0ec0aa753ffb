import { MAX_CAPO, TIME_SIGNATURES, type SettingsForm } from '@scorelark/client-core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Disclosure } from '@/components/Disclosure'
import { Select } from '@/components/Select'
import { TextField } from '@/components/TextField'

const AUTOMATIC = 'auto'

export function MoreOptions({ form }: { form: SettingsForm }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const { values, errors, setValue } = form

  const timeSignatureOptions = [
    { value: AUTOMATIC, label: t('settings.automatic') },
    ...TIME_SIGNATURES.map((value) => ({ value, label: value })),
  ]
  const capoOptions = Array.from({ length: MAX_CAPO + 1 }, (_, fret) => ({
    value: fret,
    label: fret === 0 ? t('settings.noCapo') : t('settings.capoFret', { fret }),
  }))

  function changeTempo(text: string) {
    // An error opens the section, which must stay open while the user corrects it.
    setIsExpanded(true)
    setValue('tempoText', text)
  }

  return (
    <Disclosure
      title={t('settings.moreOptions')}
      isExpanded={isExpanded || Boolean(errors.tempoText)}
      onExpandedChange={setIsExpanded}
    >
      <div className="stack">
        <p className="muted">{t('settings.moreOptionsHint')}</p>
        <div className="two-columns">
          <TextField
            label={t('settings.tempo')}
            inputMode="decimal"
            placeholder={t('settings.automatic')}
            value={values.tempoText}
            error={errors.tempoText}
            onChange={changeTempo}
          />
          <Select
            label={t('settings.timeSignature')}
            options={timeSignatureOptions}
            value={values.timeSignature ?? AUTOMATIC}
            onChange={(value) => setValue('timeSignature', value === AUTOMATIC ? null : value)}
          />
          {form.rules.hasTuning && (
            <>
              <Select
                label={t('settings.tuning')}
                options={form.tuningOptions}
                value={values.tuningId}
                onChange={(tuningId) => setValue('tuningId', tuningId)}
              />
              <Select
                label={t('settings.capo')}
                options={capoOptions}
                value={values.capo}
                onChange={(capo) => setValue('capo', capo)}
              />
            </>
          )}
        </div>
      </div>
    </Disclosure>
  )
}
