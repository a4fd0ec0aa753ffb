import {
  MAX_SPEED_PERCENT,
  MIN_SPEED_PERCENT,
  SPEED_STEP_PERCENT,
  useLoop,
  useTransport,
} from '@scorelark/client-core/score'
import clsx from 'clsx'
import {
  ChevronLeft,
  ChevronRight,
  LoaderCircle,
  Pause,
  Play,
  Repeat,
  SkipBack,
} from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Stepper } from '@/components/Stepper'
import { CommandButton } from '@/features/shortcuts/components/CommandButton'
import { usePlaybackCommands } from '../hooks/usePlaybackCommands'
import { SeekBar } from './SeekBar'
import './TransportBar.css'

function TempoControl() {
  const { t } = useTranslation('score')
  const { speedPercent, setSpeedPercent, tempoBpm } = useTransport()
  return (
    <div className="row">
      <Stepper
        label={t('transport.tempo')}
        valueText={t('percent', { value: speedPercent })}
        canDecrease={speedPercent > MIN_SPEED_PERCENT}
        canIncrease={speedPercent < MAX_SPEED_PERCENT}
        onStep={(direction) => setSpeedPercent(speedPercent + direction * SPEED_STEP_PERCENT)}
      />
      <span className="transport__tempo muted tabular viewer-wide-only">
        {t('transport.tempoValue', { value: tempoBpm })}
      </span>
    </div>
  )
}

/** `children` are further buttons at the end of the bar. */
export function TransportBar({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['score', 'browser'])
  const { isPlaying, isLoading } = useTransport()
  const { loop } = useLoop()
  const commands = usePlaybackCommands()
  const playbackIcon = isPlaying ? Pause : Play

  return (
    <section className="transport" aria-label={t('browser:shortcuts.playback')}>
      <div className="transport__buttons">
        <CommandButton command={commands.toStart} icon={SkipBack} />
        <CommandButton
          command={commands.previousMeasure}
          icon={ChevronLeft}
          className="viewer-wide-only"
        />
        <CommandButton
          command={commands.togglePlayback}
          label={t(isPlaying ? 'transport.pause' : 'transport.play')}
          icon={isLoading ? LoaderCircle : playbackIcon}
          variant="primary"
          className={clsx('transport__play', isLoading && 'spinner')}
        />
        <CommandButton
          command={commands.nextMeasure}
          icon={ChevronRight}
          className="viewer-wide-only"
        />
        <CommandButton command={commands.toggleLoop} icon={Repeat} isSelected={loop !== null} />
      </div>
      <SeekBar />
      <TempoControl />
      {children}
    </section>
  )
}
