import type { Difficulty, Mode } from '../../../api/types'

export const MODES: readonly Mode[] = [
  'multi',
  'single',
  'rock',
  'ensemble',
  'arrangement',
  'leadSheet',
]
export const DIFFICULTIES: readonly Difficulty[] = ['easy', 'medium', 'full']
export const TIME_SIGNATURES = [
  '2/4',
  '3/4',
  '4/4',
  '5/4',
  '2/2',
  '3/8',
  '6/8',
  '7/8',
  '9/8',
  '12/8',
]

export interface ModeRules {
  /** Whether the mode takes exactly one instrument. */
  isSingleChoice: boolean
  /** Whether the mode takes any number of players, and can detect them. */
  hasAutoDetect: boolean
  hasDifficulty: boolean
}

/** Lead Sheet mode has none of these: it finds the melody by itself. */
export function getModeRules(mode: Mode): ModeRules {
  return {
    isSingleChoice: mode === 'single' || mode === 'arrangement',
    hasAutoDetect: mode === 'multi' || mode === 'rock' || mode === 'ensemble',
    hasDifficulty: mode === 'arrangement',
  }
}
