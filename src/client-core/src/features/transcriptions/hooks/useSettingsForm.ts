import { useState } from 'react'
import type { Instrument, Mode, TranscriptionSettings } from '../../../api/types'
import { useInstruments } from '../../instruments/api/listInstruments'
import { getModeRules, type ModeRules } from '../utils/modes'
import {
  buildSettingsValues,
  findSettingsErrors,
  fitPlayersToMode,
  getTuningOptions,
  parseSettings,
  type SettingsErrors,
  type SettingsValues,
} from '../utils/settings'
import { AUTOMATIC_TUNING_ID, type TuningOption } from '../utils/tunings'

export interface SettingsForm {
  values: SettingsValues
  /** Empty until `validate` has been called. */
  errors: SettingsErrors
  rules: ModeRules & { hasTuning: boolean }
  /** The instruments that the mode allows. */
  instruments: Instrument[]
  /** The chosen instruments, in score order. */
  players: { instrument: Instrument; count: number }[]
  tuningOptions: TuningOption[]
  setValue<Name extends keyof SettingsValues>(name: Name, value: SettingsValues[Name]): void
  setMode(mode: Mode): void
  /** Chooses the only instrument, or adds or removes one of several. */
  toggleInstrument(code: string): void
  setPlayerCount(code: string, count: number): void
  /** Returns the settings to submit, or null after showing the errors. */
  validate(): TranscriptionSettings | null
}

/** A field follows `defaults`, such as a title from the file's name, until the user changes it. */
export function useSettingsForm(defaults: Partial<TranscriptionSettings>): SettingsForm {
  const { data: catalogue = [] } = useInstruments()
  const [changes, setChanges] = useState<Partial<SettingsValues>>({})
  const [showsErrors, setShowsErrors] = useState(false)

  const values = { ...buildSettingsValues(defaults), ...changes }
  const { mode, requestedInstruments: codes } = values
  const rules = getModeRules(mode)
  const tuningOptions = getTuningOptions(values, catalogue)
  const isTuningOffered = tuningOptions.some((option) => option.value === values.tuningId)
  const countPlayers = (code: string) => codes.filter((other) => other === code).length

  function applyChanges(newChanges: Partial<SettingsValues>) {
    setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }))
  }

  function setPlayerCount(code: string, count: number) {
    const otherCodes = rules.isSingleChoice ? [] : codes.filter((other) => other !== code)
    applyChanges({ requestedInstruments: [...otherCodes, ...Array<string>(count).fill(code)] })
  }

  return {
    values: isTuningOffered ? values : { ...values, tuningId: AUTOMATIC_TUNING_ID },
    errors: showsErrors ? findSettingsErrors(values) : {},
    rules: { ...rules, hasTuning: tuningOptions.length > 0 },
    instruments: catalogue.filter((instrument) => instrument.allowedModes.includes(mode)),
    players: catalogue
      .map((instrument) => ({ instrument, count: countPlayers(instrument.code) }))
      .filter((player) => player.count > 0),
    tuningOptions,
    setValue: (name, value) => applyChanges({ [name]: value }),
    setMode: (newMode) =>
      applyChanges({
        mode: newMode,
        requestedInstruments: fitPlayersToMode(codes, newMode, catalogue),
      }),
    toggleInstrument: (code) =>
      setPlayerCount(code, rules.isSingleChoice || !codes.includes(code) ? 1 : 0),
    setPlayerCount,
    validate() {
      setShowsErrors(true)
      return parseSettings(values, catalogue)
    },
  }
}
