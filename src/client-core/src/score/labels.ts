import { formatClock } from '../utils/format'
import { getInstrument, getPart, isDrumPart } from './parts'
import { t } from './text'
import { findMeasureAtTick, listMeasureBeats } from './timeline'
import type { Key, Note, Revision, Score } from './types'

export const SEMITONES_PER_OCTAVE = 12

/** The names of each pitch class, the most common one first. */
export const SPELLINGS = [
  ['C', 'B#', 'Dbb'],
  ['C#', 'Db'],
  ['D', 'C##', 'Ebb'],
  ['Eb', 'D#'],
  ['E', 'Fb', 'D##'],
  ['F', 'E#', 'Gbb'],
  ['F#', 'Gb'],
  ['G', 'F##', 'Abb'],
  ['Ab', 'G#'],
  ['A', 'G##', 'Bbb'],
  ['Bb', 'A#'],
  ['B', 'Cb', 'A##'],
]

/** General MIDI keys, from the bottom of the drum staff to the top. */
const DRUM_KIT = [
  { pitchMidi: 36, name: 'kick' },
  { pitchMidi: 43, name: 'lowTom' },
  { pitchMidi: 38, name: 'snare' },
  { pitchMidi: 47, name: 'midTom' },
  { pitchMidi: 50, name: 'highTom' },
  { pitchMidi: 51, name: 'ride' },
  { pitchMidi: 42, name: 'hiHat' },
  { pitchMidi: 46, name: 'openHiHat' },
  { pitchMidi: 49, name: 'crash' },
] as const

export const DRUM_PITCHES: number[] = DRUM_KIT.map((drum) => drum.pitchMidi)

export const MAX_KEY_FIFTHS = 7
/** The line of fifths, from the major key with seven flats to the minor key with seven sharps. */
const TONICS = 'Cb Gb Db Ab Eb Bb F C G D A E B F# C# G# D# A#'.split(' ')
const MINOR_TONIC_OFFSET = 3

export function formatSpelling(spelling: string): string {
  return spelling.replaceAll('#', '♯').replaceAll('b', '♭')
}

/** Formats a pitch in scientific notation. The octave goes with the letter: MIDI 60 may be B♯3. */
export function formatPitch(
  pitchMidi: number,
  spelling = SPELLINGS[pitchMidi % SEMITONES_PER_OCTAVE][0]
): string {
  const alteration = (spelling.length - 1) * (spelling.endsWith('#') ? 1 : -1)
  const octave = Math.floor((pitchMidi - alteration) / SEMITONES_PER_OCTAVE) - 1
  return `${formatSpelling(spelling)}${octave}`
}

export function formatDrum(pitchMidi: number): string {
  const drum = DRUM_KIT.find((candidate) => candidate.pitchMidi === pitchMidi)
  return drum ? t(`drums.${drum.name}`) : t('drums.other', { pitchMidi })
}

export function formatKey({ fifths, mode }: Key): string {
  const tonic = TONICS[MAX_KEY_FIFTHS + fifths + (mode === 'minor' ? MINOR_TONIC_OFFSET : 0)]
  return t(`keys.${mode}`, { tonic: formatSpelling(tonic) })
}

export function formatHand(staff: number): string {
  return t(staff === 1 ? 'mixer.rightHand' : 'mixer.leftHand')
}

export function formatSummary({ measures, timeSignature, tempoBpm }: Revision): string {
  return t('summary', { key: formatKey(measures[0].key), timeSignature, tempoBpm })
}

export function formatPosition(revision: Revision, tick: number): string {
  const measure = findMeasureAtTick(revision, tick)
  const fraction = (tick - measure.downbeatTick) / (measure.endTick - measure.downbeatTick)
  const beat = 1 + fraction * listMeasureBeats(revision, measure).length
  return t('selection.position', { measureNumber: measure.number, beat: Number(beat.toFixed(2)) })
}

function formatNotePitch(score: Score, note: Note): string {
  const part = getPart(score, note.partId)
  if (isDrumPart(score, part)) return formatDrum(note.pitchMidi)
  const pitch = formatPitch(note.pitchMidi, note.spelling)
  const { transpositionSemitones } = getInstrument(score, part)
  const isWrittenInC = transpositionSemitones % SEMITONES_PER_OCTAVE === 0
  return isWrittenInC ? pitch : t('selection.concertPitch', { pitch })
}

export interface SelectionLabel {
  title: string
  detail: string
}

export function describeNotes(score: Score, notes: Note[]): SelectionLabel | null {
  if (notes.length === 0) return null
  const [note] = notes
  const position = formatPosition(score.revision, note.startTick)
  if (notes.length > 1) {
    return { title: t('selection.count', { count: notes.length }), detail: position }
  }
  const part = getPart(score, note.partId).displayName
  const time = `${formatClock(note.startSec)}.${Math.floor(10 * note.startSec) % 10}`
  return {
    title: t('selection.title', { pitch: formatNotePitch(score, note), part }),
    detail: t('selection.detail', { position, time, durationSec: note.durationSec.toFixed(2) }),
  }
}
