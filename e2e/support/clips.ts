import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { dirname, resolve } from 'node:path'
import { ROOT_DIRECTORY } from './stack'

/** The players of each seed clip. */
export const CLIP_INSTRUMENTS = {
  amazing_grace: ['flute', 'clarinet', 'cello'],
  greensleeves: ['acoustic_guitar'],
  ode_to_joy: ['piano'],
  when_the_saints: ['trumpet', 'electric_guitar', 'bass_guitar', 'drums'],
}

export type ClipName = keyof typeof CLIP_INSTRUMENTS

export function getClipFile(clip: ClipName): string {
  return resolve(ROOT_DIRECTORY, 'src/backend/dev/clips', `${clip}.mp3`)
}

/** Repeats or cuts `clip` to `durationSec`. The extension of `outputFile` selects the format. */
export function writeClip(clip: ClipName, durationSec: number, outputFile: string): string {
  return writeAudio(['-stream_loop', '-1', '-i', getClipFile(clip)], durationSec, outputFile)
}

export function writeSilence(durationSec: number, outputFile: string): string {
  return writeAudio(['-f', 'lavfi', '-i', 'anullsrc'], durationSec, outputFile)
}

function writeAudio(inputArguments: string[], durationSec: number, outputFile: string): string {
  const outputArguments = ['-af', 'asetpts=N/SR/TB', '-t', String(durationSec), outputFile]
  mkdirSync(dirname(outputFile), { recursive: true })
  execFileSync('ffmpeg', ['-nostdin', '-v', 'error', '-y', ...inputArguments, ...outputArguments])
  return outputFile
}
