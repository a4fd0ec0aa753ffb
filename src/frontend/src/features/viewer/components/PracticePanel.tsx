import { useAudioSourceChoice, useLoop, useTransport } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { Stepper } from '@/components/Stepper'
import { Switch } from '@/components/Switch'
import { ChoiceMenu } from './ChoiceMenu'
import { Mixer } from './Mixer'
import { PanelRow, PanelSection } from './PanelSection'

function LoopFields() {
  const { t } = useTranslation(['browser', 'score'])
  const { loop, firstMeasureNumber, lastMeasureNumber, toggleLoop, moveStart, moveEnd } = useLoop()
  return (
    <>
      <Switch label={t('score:loop.title')} isSelected={loop !== null} onChange={toggleLoop} />
      {loop && (
        <>
          <PanelRow label={t('viewer.loopStart')}>
            <Stepper
              label={t('viewer.loopStart')}
              valueText={firstMeasureNumber}
              onStep={moveStart}
            />
          </PanelRow>
          <PanelRow label={t('viewer.loopEnd')}>
            <Stepper label={t('viewer.loopEnd')} valueText={lastMeasureNumber} onStep={moveEnd} />
          </PanelRow>
        </>
      )}
    </>
  )
}

export function PracticePanel() {
  const { t } = useTranslation(['score', 'browser'])
  const transport = useTransport()
  const audioSourceChoice = useAudioSourceChoice()
  return (
    <>
      <Mixer />
      <PanelSection title={t('browser:viewer.practice')}>
        {audioSourceChoice.options.length > 1 && <ChoiceMenu choice={audioSourceChoice} />}
        <Switch
          label={t('transport.metronome')}
          isSelected={transport.hasMetronome}
          onChange={transport.toggleMetronome}
        />
        <Switch
          label={t('transport.countIn')}
          isSelected={transport.hasCountIn}
          onChange={transport.toggleCountIn}
        />
        <LoopFields />
      </PanelSection>
    </>
  )
}
