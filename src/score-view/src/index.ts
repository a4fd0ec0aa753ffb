import {
  translateScoreText,
  type ScoreSession,
  type ScoreViewConnection,
} from '@scorelark/client-core/score'
import processorUrl from 'spessasynth_lib/dist/spessasynth_processor.min.js?url'
import soundBankUrl from '../../backend/scorelark/audio/soundfont/instruments.sf3?url'
import { PianoRoll } from './piano-roll/PianoRoll'
import { createScoreView } from './scoreView'

export { loadAudioElementTrack } from './player/audioElementTrack'

async function loadSoundAssets() {
  const { WorkletSynthesizer } = await import('spessasynth_lib')
  const response = await fetch(soundBankUrl)
  if (!response.ok) throw new Error(`Loading ${soundBankUrl} failed with status=${response.status}`)
  return { WorkletSynthesizer, processorUrl, soundBank: await response.arrayBuffer() }
}

/** Mounts the notation and the player in a browser page; returns the function that unmounts them. */
export function mountScoreView(
  container: HTMLElement,
  connection: ScoreViewConnection
): () => void {
  return createScoreView(
    container,
    translateScoreText('views.sheetMusic'),
    connection,
    loadSoundAssets
  )
}

/** Mounts the piano roll of a loaded `session`; returns the function that unmounts it. */
export function mountPianoRoll(container: HTMLElement, session: ScoreSession): () => void {
  const pianoRoll = new PianoRoll(container, session)
  return () => pianoRoll.dispose()
}
