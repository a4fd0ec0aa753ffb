import { familyColors, MAX_PLAYER_COUNT, type SettingsForm } from '@scorelark/client-core'
import { ChevronDown, Plus } from 'lucide-react'
import { useId } from 'react'
import { Button as AriaButton } from 'react-aria-components'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ColorDot } from '@/components/ColorDot'
import { Stepper } from '@/components/Stepper'
import { Switch } from '@/components/Switch'
import { InstrumentMenu } from './InstrumentMenu'

function SingleInstrumentField({ form }: { form: SettingsForm }) {
  const { t } = useTranslation()
  const labelId = useId()
  const valueId = useId()
  const instrument = form.players.at(0)?.instrument
  const isArrangement = form.values.mode === 'arrangement'

  return (
    <>
      <span id={labelId} className="field__label">
        {t(isArrangement ? 'settings.targetInstrument' : 'settings.instrument')}
      </span>
      <InstrumentMenu form={form}>
        <AriaButton className="field__control" aria-labelledby={`${labelId} ${valueId}`}>
          {instrument && <ColorDot color={familyColors[instrument.family]} />}
          <span id={valueId} className="grow">
            {instrument?.name ?? t('settings.chooseInstrument')}
          </span>
          <ChevronDown size={16} />
        </AriaButton>
      </InstrumentMenu>
    </>
  )
}

function PlayerFields({ form }: { form: SettingsForm }) {
  const { t } = useTranslation()
  const { autoDetect, requestedInstruments } = form.values

  return (
    <>
      <Switch
        label={t('settings.autoDetect')}
        hint={t('settings.autoDetectHint')}
        isSelected={autoDetect}
        onChange={(isSelected) => form.setValue('autoDetect', isSelected)}
      />
      {form.players.map(({ instrument, count }) => (
        <div key={instrument.code} className="row">
          <ColorDot color={familyColors[instrument.family]} />
          <span className="grow">{instrument.name}</span>
          <Stepper
            label={t('settings.playerCount', { instrument: instrument.name })}
            valueText={count}
            canIncrease={requestedInstruments.length < MAX_PLAYER_COUNT}
            onStep={(direction) => form.setPlayerCount(instrument.code, count + direction)}
          />
        </div>
      ))}
      <div>
        <InstrumentMenu form={form}>
          <Button variant="secondary" icon={Plus} isCompact>
            {t('settings.addInstrument')}
          </Button>
        </InstrumentMenu>
      </div>
    </>
  )
}

export function InstrumentFields({ form }: { form: SettingsForm }) {
  const { isSingleChoice, hasAutoDetect } = form.rules
  const error = form.errors.requestedInstruments
  if (!isSingleChoice && !hasAutoDetect) return null

  return (
    <div className="field" data-invalid={error ? '' : undefined}>
      {isSingleChoice ? <SingleInstrumentField form={form} /> : <PlayerFields form={form} />}
      {error && (
        <p className="field__error" role="alert">
          {error}
        </p>
      )}
    </div>
  )
}
