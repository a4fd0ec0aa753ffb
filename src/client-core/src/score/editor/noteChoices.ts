import type { ChoiceSpec } from '../choice'
import { formatHand } from '../labels'
import {
  DRUM_PITCHES,
  formatDrum,
  formatSpelling,
  SEMITONES_PER_OCTAVE,
  SPELLINGS,
} from '../pitches'
import { listRange } from '../numbers'
import { getInstrument, getPart, isDrumPart } from '../parts'
import { t } from '../text'
import type { Note, Part, Score } from '../types'
import { buildPutNote } from './localEdits'
import type { NoteChanges } from './noteOperations'

export const DURATION_TICKS = {
  whole: 1920,
  dottedHalf: 1440,
  half: 960,
  dottedQuarter: 720,
  quarter: 480,
  dottedEighth: 360,
  eighth: 240,
  triplet: 160,
  sixteenth: 120,
  thirtySecond: 60,
}

const DURATION_NAMES = Object.keys(DURATION_TICKS) as (keyof typeof DURATION_TICKS)[]
const STEP_NAMES = ['quarter', 'eighth', 'triplet', 'sixteenth', 'thirtySecond'] as const
const TECHNIQUES = ['bend', 'slide', 'hammerOn'] as const
const FINGER_COUNT = 5

type Field = keyof NoteChanges
type Options<Key extends Field> = [value: NoteChanges[Key], label: string][]

function listStringOptions(score: Score, part: Part, note: Note): Options<'string'> {
  const { fretCount } = getInstrument(score, part)
  return part.tuning
    .map((openPitch, index) => ({
      string: index + 1,
      fret: note.pitchMidi - openPitch - part.capo,
    }))
    .filter(({ fret }) => fret >= 0 && fret + part.capo <= fretCount)
    .map((position) => [position.string, t('selection.fret', position)])
}

/** Returns the lists that apply to every one of `notes`, which must not be empty. */
export function listNoteChoices(score: Score, notes: Note[]): ChoiceSpec<NoteChanges>[] {
  const [note] = notes
  const part = getPart(score, note.partId)
  const isDrums = isDrumPart(score, part)
  const isOnePart = notes.every((other) => other.partId === part.id)
  const isOnePitch = isOnePart && notes.every((other) => other.pitchMidi === note.pitchMidi)
  const values = notes.map((other) => ({ ...buildPutNote(other), spelling: other.spelling }))
  const choices: ChoiceSpec<NoteChanges>[] = []

  function addChoice<Key extends Field>(field: Key, title: string, options: Options<Key>) {
    if (options.length < 2) return
    const specOptions = options.map(([value, label]) => ({
      label,
      isSelected: values.every((current) => current[field] === value),
      value: { [field]: value },
    }))
    choices.push({ id: field, title, options: specOptions })
  }

  addChoice(
    'durationTicks',
    t('notes.duration'),
    DURATION_NAMES.map((name) => [DURATION_TICKS[name], t(`durations.${name}`)])
  )
  if (!isOnePart) return choices
  if (isDrums) {
    addChoice(
      'pitchMidi',
      t('notes.drum'),
      DRUM_PITCHES.map((pitch) => [pitch, formatDrum(pitch)])
    )
  }
  if (isOnePitch && !isDrums) {
    const spellings = SPELLINGS[note.pitchMidi % SEMITONES_PER_OCTAVE]
    addChoice(
      'spelling',
      t('notes.spelling'),
      spellings.map((name) => [name, formatSpelling(name)])
    )
    addChoice('string', t('notes.string'), listStringOptions(score, part, note))
  }
  if (part.hasTab) {
    const options: Options<'technique'> = TECHNIQUES.map((name) => [
      name,
      t(`notes.techniques.${name}`),
    ])
    addChoice('technique', t('notes.technique'), [[null, t('notes.none')], ...options])
  }
  if (!isDrums) {
    const options: Options<'finger'> = listRange(1, FINGER_COUNT).map((finger) => [
      finger,
      `${finger}`,
    ])
    addChoice('finger', t('notes.finger'), [[null, t('notes.none')], ...options])
  }
  const staves = listRange(1, getInstrument(score, part).staffCount)
  addChoice(
    'staff',
    t('notes.hand'),
    staves.map((staff) => [staff, formatHand(staff)])
  )
  const parts = score.revision.parts.filter((other) => isDrumPart(score, other) === isDrums)
  addChoice(
    'partId',
    t('notes.part'),
    parts.map(({ id, displayName }) => [id, displayName])
  )
  return choices
}

export function buildStepChoice(stepTicks: number): ChoiceSpec<number> {
  return {
    id: 'step',
    title: t('notes.step'),
    options: STEP_NAMES.map((name) => ({
      label: t(`durations.${name}`),
      isSelected: DURATION_TICKS[name] === stepTicks,
      value: DURATION_TICKS[name],
    })),
  }
}
