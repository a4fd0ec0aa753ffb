// Prints the tracks of the score on standard input as JSON, each as a list of
// [start tick, pitch, length in ticks] at 480 ticks per quarter, with ties joined.
import { stdin, stdout } from 'node:process'
import { buffer } from 'node:stream/consumers'

import { importer } from '@coderline/alphatab'

const ALPHATAB_TICKS_PER_TICK = 2

function readNote(note, track) {
  const startTick = note.beat.absolutePlaybackStart / ALPHATAB_TICKS_PER_TICK
  if (note.isPercussion) {
    const articulation = track.percussionArticulations[note.percussionArticulation]
    return [startTick, articulation?.outputMidiNumber ?? note.percussionArticulation, 0]
  }
  let duration = 0
  for (let tiedNote = note; tiedNote; tiedNote = tiedNote.tieDestination) {
    duration += tiedNote.beat.playbackDuration
  }
  return [startTick, note.realValue, duration / ALPHATAB_TICKS_PER_TICK]
}

function readTrack(track) {
  return track.staves
    .filter((staff) => staff.index === 0 || !staff.showTablature)
    .flatMap((staff) => staff.bars)
    .flatMap((bar) => bar.voices)
    .flatMap((voice) => voice.beats)
    .flatMap((beat) => beat.notes)
    .filter((note) => !note.isTieDestination)
    .map((note) => readNote(note, track))
}

const score = importer.ScoreLoader.loadScoreFromBytes(new Uint8Array(await buffer(stdin)))
stdout.write(JSON.stringify(score.tracks.map(readTrack)))
