import { t } from 'i18next'
import { formatClock, parseClock } from '../../../utils/format'
import { findDurationProblem, MAX_DURATION_SEC, MIN_DURATION_SEC } from './audioRules'

export interface Trim {
  startSec: number
  endSec: number
}

export interface TrimText {
  startText: string
  endText: string
}

/** The longest allowed span from `startSec`, or from the beginning if too little follows it. */
export function buildDefaultTrim(durationSec: number, startSec: number): Trim {
  const validStartSec = startSec + MIN_DURATION_SEC <= durationSec ? startSec : 0
  return {
    startSec: validStartSec,
    endSec: Math.min(durationSec, validStartSec + MAX_DURATION_SEC),
  }
}

function findTrimProblem({ startSec, endSec }: Trim, durationSec: number) {
  if (Math.max(startSec, endSec) > durationSec) {
    return t('validation.trimPastEnd', { duration: formatClock(durationSec) })
  }
  if (endSec <= startSec) return t('validation.trimOrder')
  return findDurationProblem(endSec - startSec)
}

export function formatTrim({ startSec, endSec }: Trim): TrimText {
  return { startText: formatClock(startSec), endText: formatClock(endSec) }
}

/** Returns the nearest span within the video, and what is wrong with the text, if anything. */
export function parseTrim(
  { startText, endText }: TrimText,
  durationSec: number
): { trim: Trim; problem: string | null } {
  const startSec = parseClock(startText)
  const endSec = parseClock(endText)
  const clampedStartSec = Math.min(startSec ?? 0, durationSec)
  const clampedEndSec = Math.max(clampedStartSec, Math.min(endSec ?? durationSec, durationSec))
  const isReadable = startSec !== null && endSec !== null
  return {
    trim: { startSec: clampedStartSec, endSec: clampedEndSec },
    problem: isReadable
      ? findTrimProblem({ startSec, endSec }, durationSec)
      : t('validation.clock'),
  }
}
