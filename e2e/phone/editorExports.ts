import { importer } from '@coderline/alphatab'
import { downloadExport } from '../support/transcriptions'
import type { TestScore } from './viewerApp'

const NOTE_ON = 0x9

/** Returns the sounding pitch of every note in an export, sorted. */
export async function readExportedPitches(
  { account, id }: TestScore,
  format: 'midi' | 'musicxml' | 'guitarpro'
): Promise<number[]> {
  const bytes = new Uint8Array(await downloadExport(account, { transcriptionId: id, format }))
  return sortPitches(format === 'midi' ? await readMidiPitches(bytes) : readScorePitches(bytes))
}

export function sortPitches(pitches: number[]): number[] {
  return pitches.toSorted((a, b) => a - b)
}

async function readMidiPitches(bytes: Uint8Array<ArrayBuffer>): Promise<number[]> {
  const { SongLoader } = await import('spessasynth_core')
  return SongLoader.fromArrayBuffer(bytes.buffer)
    .tracks.flatMap((track) => track.events)
    .filter(({ statusByte, data }) => statusByte >> 4 === NOTE_ON && data[1] > 0)
    .map(({ data }) => data[0])
}

function readScorePitches(bytes: Uint8Array): number[] {
  return importer.ScoreLoader.loadScoreFromBytes(bytes)
    .tracks.flatMap((track) => track.staves)
    .flatMap((staff) => staff.bars)
    .flatMap((bar) => bar.voices)
    .flatMap((voice) => voice.beats)
    .flatMap((beat) => beat.notes)
    .filter((note) => !note.isTieDestination)
    .map((note) => note.realValue)
}
