import { colors, familyColors } from '@scorelark/client-core'
import type {
  ScoreViewCommand,
  ScoreViewConnection,
  ScoreViewEvent,
} from '@scorelark/client-core/score'
import { createDiv } from './dom'
import { NotationView } from './notation/NotationView'
import { Player } from './player/Player'
import { SoundFontSynthesizer, type SoundAssets } from './player/Synthesizer'
import './scoreView.css'

const SOUND_PRELOAD_DELAY_MS = 1000

const COLOR_PROPERTIES = {
  '--score-paper': colors.light.paper,
  '--score-placeholder': colors.light.border,
  '--score-label': colors.light.textMuted,
  '--score-primary': colors.light.primary,
  '--score-cursor': colors.dark.primary,
  '--score-loop': colors.light.info,
  '--score-uncertain': familyColors.guitar,
}

function executeCommand(command: ScoreViewCommand, notation: NotationView, player: Player) {
  switch (command.type) {
    case 'setScore':
      player.setTimeline(command.timeline)
      return notation.setScore(command.version, command.timeline, command.layout)
    case 'setLayout':
      return notation.setLayout(command.layout)
    case 'prerenderLayout':
      return notation.prerenderLayout(command.layout)
    case 'addChunks':
      return notation.addChunks(command.version, command.chunks)
    case 'setMarks':
      return notation.setMarks(command.marks)
    case 'revealNote':
      return notation.revealNote(command.noteId, command.tick)
    case 'setSequence':
      return player.setSequence(command.channels)
    case 'setPlayerSettings':
      notation.setLoop(command.settings.loop)
      return player.setSettings(command.settings)
    case 'play':
      return player.play()
    case 'pause':
      return player.pause()
    case 'seek':
      return player.seek(command.positionSec)
    case 'audition':
      return player.audition(command.patch, command.pitchMidi)
    case 'syncTrack':
      return player.syncTrack(command.playId, command.positionSec, command.timestampMs)
  }
}

/** Puts the notation and the player into `container`, and returns the function that removes them. */
export function createScoreView(
  container: HTMLElement,
  label: string,
  connection: ScoreViewConnection,
  loadSoundAssets: () => Promise<SoundAssets>
): () => void {
  const root = createDiv('score-view', container)
  Object.entries(COLOR_PROPERTIES).forEach(([name, color]) => root.style.setProperty(name, color))
  const synthesizer = new SoundFontSynthesizer(loadSoundAssets)
  let preloadTimer: number | undefined

  const emit = (event: ScoreViewEvent) => {
    if (event.type === 'statusChanged') notation.setStatus(event.status)
    if (event.type === 'rendered') {
      // A failure is reported when playback repeats the attempt.
      const preloadSound = () => synthesizer.load().catch(() => undefined)
      preloadTimer ??= window.setTimeout(preloadSound, SOUND_PRELOAD_DELAY_MS)
    }
    connection.receiveEvent(event)
  }
  const notation = new NotationView(root, label, emit)
  const player = new Player(synthesizer, emit)
  const detach = connection.attach((command) => void executeCommand(command, notation, player))
  emit({ type: 'ready' })

  return () => {
    clearTimeout(preloadTimer)
    player.pause()
    detach()
    notation.dispose()
    synthesizer.dispose()
    root.remove()
  }
}
