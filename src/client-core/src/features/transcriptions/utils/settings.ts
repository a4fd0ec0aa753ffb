import { t } from 'i18next'
import { z } from 'zod'
import type { Difficulty, Instrument, Mode, TranscriptionSettings } from '../../../api/types'
import { getModeRules } from './modes'
import { titleSchema } from './titles'
import { buildTuningId, listTuningOptions, type TuningOption } from './tunings'

export const MAX_PLAYER_COUNT = 16
export const MAX_CAPO = 12

const MIN_TEMPO_BPM = 30
const MAX_TEMPO_BPM = 300
/** The instruments whose tunings are offered before detection has found any. */
const COMMON_FRETTED_CODES = ['electric_guitar', 'bass_guitar']

/** The fields of the Mode & Instruments form, as the user sees them. */
export interface SettingsValues {
  title: string
  mode: Mode
  /** One instrument code for each player. */
  requestedInstruments: string[]
  autoDetect: boolean
  difficulty: Difficulty
  tempoText: string
  timeSignature: string | null
  tuningId: string
  capo: number
}

export type SettingsErrors = Partial<Record<'title' | 'requestedInstruments' | 'tempoText', string>>

const tempoSchema = z
  .string()
  .normalize('NFKC')
  .transform((text) => text.replace(/bpm/i, '').replace(',', '.').trim())
  .transform((text) => (text ? Number(text) : null))
  .refine((bpm) => bpm === null || (bpm >= MIN_TEMPO_BPM && bpm <= MAX_TEMPO_BPM), {
    error: () => t('validation.tempo', { min: MIN_TEMPO_BPM, max: MAX_TEMPO_BPM }),
  })

export function buildSettingsValues(settings: Partial<TranscriptionSettings>): SettingsValues {
  const mode = settings.mode ?? 'multi'
  return {
    title: settings.title ?? '',
    mode,
    requestedInstruments: settings.requestedInstruments ?? [],
    autoDetect: !getModeRules(mode).hasAutoDetect || (settings.autoDetect ?? true),
    difficulty: settings.difficulty ?? 'medium',
    tempoText: String(settings.tempoBpm ?? ''),
    timeSignature: settings.timeSignature ?? null,
    tuningId: buildTuningId(settings.tuning ?? []),
    capo: settings.capo ?? 0,
  }
}

/** Keeps as many of the players in `codes` as `mode` allows. */
export function fitPlayersToMode(codes: string[], mode: Mode, catalogue: Instrument[]): string[] {
  const { isSingleChoice, hasAutoDetect } = getModeRules(mode)
  const allowedCodes = codes.filter((code) =>
    catalogue.some(
      (instrument) => instrument.code === code && instrument.allowedModes.includes(mode)
    )
  )
  if (hasAutoDetect) return allowedCodes
  return isSingleChoice ? allowedCodes.slice(0, 1) : []
}

/** The tunings that can apply to the result of `values`. */
export function getTuningOptions(values: SettingsValues, catalogue: Instrument[]): TuningOption[] {
  const isDetecting = getModeRules(values.mode).hasAutoDetect && values.autoDetect
  const codes = [...values.requestedInstruments, ...(isDetecting ? COMMON_FRETTED_CODES : [])]
  return listTuningOptions(catalogue.filter((instrument) => codes.includes(instrument.code)))
}

function findPlayerProblem({ mode, requestedInstruments, autoDetect }: SettingsValues) {
  const { isSingleChoice, hasAutoDetect } = getModeRules(mode)
  const playerCount = requestedInstruments.length
  if (isSingleChoice && playerCount !== 1) return t('validation.instrumentRequired')
  if (hasAutoDetect && !autoDetect && playerCount === 0) return t('validation.instrumentsRequired')
  if (playerCount <= MAX_PLAYER_COUNT) return undefined
  return t('validation.tooManyPlayers', { count: MAX_PLAYER_COUNT })
}

export function findSettingsErrors(values: SettingsValues): SettingsErrors {
  return {
    title: titleSchema.safeParse(values.title).error?.issues[0].message,
    requestedInstruments: findPlayerProblem(values),
    tempoText: tempoSchema.safeParse(values.tempoText).error?.issues[0].message,
  }
}

/** Converts the form to a request without the options that it hides, or to null if it has errors. */
export function parseSettings(
  values: SettingsValues,
  catalogue: Instrument[]
): TranscriptionSettings | null {
  if (Object.values(findSettingsErrors(values)).some(Boolean)) return null
  const { tempoText, tuningId, ...settings } = values
  const tuningOptions = getTuningOptions(values, catalogue)
  return {
    ...settings,
    title: titleSchema.parse(values.title),
    autoDetect: values.autoDetect && !getModeRules(values.mode).isSingleChoice,
    tempoBpm: tempoSchema.parse(tempoText),
    tuning: tuningOptions.find((option) => option.value === tuningId)?.pitches ?? [],
    capo: tuningOptions.length > 0 ? values.capo : 0,
  }
}
