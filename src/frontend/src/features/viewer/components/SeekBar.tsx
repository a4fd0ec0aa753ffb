import { formatClock } from '@scorelark/client-core'
import { usePosition, useTransport } from '@scorelark/client-core/score'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Slider } from '@/components/Slider'

const SEEK_STEP_SEC = 0.25
const SPOKEN_FORMAT = { style: 'unit', unit: 'second', unitDisplay: 'long' } as const

export function SeekBar() {
  const { t } = useTranslation('score')
  const { durationSec, seek } = useTransport()
  const { positionSec } = usePosition()
  const [draggedSec, setDraggedSec] = useState<number | null>(null)
  const shownSec = draggedSec ?? positionSec

  function finishDrag(newPositionSec: number) {
    seek(newPositionSec)
    setDraggedSec(null)
  }

  return (
    <div className="transport__seek row muted tabular">
      <span role="timer" aria-label={t('transport.position')}>
        {formatClock(shownSec)}
      </span>
      <Slider
        className="grow"
        label={t('transport.position')}
        maxValue={durationSec}
        step={SEEK_STEP_SEC}
        formatOptions={SPOKEN_FORMAT}
        value={shownSec}
        onChange={setDraggedSec}
        onChangeEnd={finishDrag}
      />
      {formatClock(durationSec)}
    </div>
  )
}
