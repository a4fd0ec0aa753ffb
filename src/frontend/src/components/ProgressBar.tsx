import { ProgressBar as AriaProgressBar } from 'react-aria-components'
import type { Tone } from './types'
import './ProgressBar.css'

interface ProgressBarProps {
  label: string
  /** From 0 to 100, or null while the progress is unknown. */
  percent: number | null
  tone?: Tone
}

export function ProgressBar({ label, percent, tone = 'primary' }: ProgressBarProps) {
  return (
    <AriaProgressBar
      className="progress-bar"
      data-tone={tone}
      aria-label={label}
      value={percent ?? 0}
      isIndeterminate={percent === null}
    >
      {percent === null ? (
        <div className="progress-bar__fill progress-bar__fill--indeterminate" />
      ) : (
        <div className="progress-bar__fill" style={{ width: `${percent}%` }} />
      )}
    </AriaProgressBar>
  )
}
