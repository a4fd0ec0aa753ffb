import { t } from './text'
import type { Key } from './types'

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
