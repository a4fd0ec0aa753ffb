import { SPEED_STEP_PERCENT, useLoop, useTransport } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import type { Command } from '@/features/shortcuts/types'

type PlaybackCommandName =
  | 'togglePlayback'
  | 'toStart'
  | 'previousMeasure'
  | 'nextMeasure'
  | 'slowDown'
  | 'speedUp'
  | 'toggleLoop'
  | 'toggleMetronome'
  | 'toggleCountIn'

export function usePlaybackCommands(): Record<PlaybackCommandName, Command> {
  const { t } = useTranslation(['score', 'browser'])
  const {
    togglePlayback,
    seek,
    skipMeasures,
    speedPercent,
    setSpeedPercent,
    toggleMetronome,
    toggleCountIn,
  } = useTransport()
  const { toggleLoop } = useLoop()
  const changeSpeed = (stepCount: number) =>
    setSpeedPercent(speedPercent + stepCount * SPEED_STEP_PERCENT)

  return {
    togglePlayback: {
      keys: ['Space'],
      label: t('browser:shortcuts.playOrPause'),
      run: togglePlayback,
    },
    toStart: { keys: ['Home'], label: t('transport.toStart'), run: () => seek(0) },
    previousMeasure: {
      keys: ['ArrowLeft'],
      label: t('transport.previousMeasure'),
      run: () => skipMeasures(-1),
    },
    nextMeasure: {
      keys: ['ArrowRight'],
      label: t('transport.nextMeasure'),
      run: () => skipMeasures(1),
    },
    slowDown: { keys: ['S'], label: t('browser:shortcuts.slower'), run: () => changeSpeed(-1) },
    speedUp: { keys: ['F'], label: t('browser:shortcuts.faster'), run: () => changeSpeed(1) },
    toggleLoop: { keys: ['L'], label: t('loop.title'), run: toggleLoop },
    toggleMetronome: { keys: ['M'], label: t('transport.metronome'), run: toggleMetronome },
    toggleCountIn: { keys: ['C'], label: t('transport.countIn'), run: toggleCountIn },
  }
}
