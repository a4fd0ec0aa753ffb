import { t } from 'i18next'
import type { Instrument } from '../../../api/types'

/** Lets the engine infer each part's tuning from its notes. */
export const AUTOMATIC_TUNING_ID = 'auto'

export interface TuningOption {
  /** The `tuningId` that selects this option. */
  value: string
  label: string
  pitches: number[]
}

export function buildTuningId(pitches: number[]): string {
  return pitches.join('-') || AUTOMATIC_TUNING_ID
}

/** The distinct tunings of the fretted ones among `instruments`; empty when there are none. */
export function listTuningOptions(instruments: Instrument[]): TuningOption[] {
  const frettedInstruments = instruments.filter((instrument) => instrument.tabCapable)
  if (frettedInstruments.length === 0) return []

  const options: TuningOption[] = [
    { value: AUTOMATIC_TUNING_ID, label: t('settings.automatic'), pitches: [] },
  ]
  for (const { name: instrument, tuningPresets } of frettedInstruments) {
    for (const { name, tuning: pitches } of tuningPresets) {
      const value = buildTuningId(pitches)
      const label =
        frettedInstruments.length > 1 ? t('settings.tuningOf', { instrument, name }) : name
      if (options.every((option) => option.value !== value)) options.push({ value, label, pitches })
    }
  }
  return options
}
