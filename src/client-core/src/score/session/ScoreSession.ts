import type { ScoreApi } from '../api/scoreApi'
import { clamp } from '../numbers'
import type { LoadTrack } from '../player/TrackDriver'
import type { ScoreViewCommand, ScoreViewConnection, ScoreViewEvent } from '../protocol'
import { t } from '../text'
import type { AudioSource } from '../types'
import { Editor } from './Editor'
import { NoteActions } from './NoteActions'
import { ScoreLoader, type OfflineStorage } from './ScoreLoader'
import { ScoreViewLink } from './ScoreViewLink'
import { Selection } from './Selection'
import { createScoreStore } from './state'
import { Transport } from './Transport'

export const MIN_ZOOM = 0.6
export const MAX_ZOOM = 2.4

export interface ScoreSessionOptions {
  api: ScoreApi
  isOwned: boolean
  loadTrack?: LoadTrack
  offlineStorage?: OfflineStorage
}

/** One open score: its state, and everything that a user can do with it. It has no view of its own. */
export class ScoreSession implements ScoreViewConnection {
  readonly store = createScoreStore()
  readonly api: ScoreApi
  readonly isOwned: boolean
  readonly loader: ScoreLoader
  readonly link: ScoreViewLink
  readonly transport: Transport
  readonly selection: Selection
  readonly editor: Editor
  readonly noteActions: NoteActions

  constructor({ api, isOwned, loadTrack, offlineStorage }: ScoreSessionOptions) {
    const sendCommand = (command: ScoreViewCommand) => this.link.send(command)
    const loadSource = async (source: AudioSource) => {
      const request = api.getTrackRequest(source)
      return request && loadTrack ? loadTrack(request) : null
    }
    this.api = api
    this.isOwned = isOwned
    this.loader = new ScoreLoader(this.store, api, offlineStorage)
    this.link = new ScoreViewLink(this.store, api, this.loader)
    this.transport = new Transport(this.store, sendCommand, loadSource)
    this.selection = new Selection(this.store, sendCommand, this.transport)
    this.editor = new Editor(this.store, api, this.loader)
    this.noteActions = new NoteActions(this.store, this.editor, this.selection)
  }

  attach(sendCommand: (command: ScoreViewCommand) => void): () => void {
    const detach = this.link.attach(sendCommand)
    return () => {
      detach()
      this.transport.pause()
    }
  }

  receiveEvent(event: ScoreViewEvent): void {
    switch (event.type) {
      case 'ready':
        return this.link.resend()
      case 'chunksNeeded':
        return void this.link.serveChunks(event.version, event.chunkIndices)
      case 'rendered':
        return this.store.setState({ notationStatus: 'rendered' })
      case 'renderFailed':
        console.error(`Engraving failed: ${event.message}`)
        return this.store.setState({ notationStatus: 'failed' })
      case 'pressed':
        return this.selection.handlePress(event.press)
      case 'pinched':
        return this.setZoom(this.store.getState().notationZoom * event.scale)
      case 'loopDragged':
        return this.store.setState({ loop: event.loop })
      case 'statusChanged':
        return this.store.setState({ status: event.status })
      case 'playerFailed':
        console.error(`The synthesizer failed to start: ${event.message}`)
        return this.store.setState({ playerError: t('transport.failed') })
      case 'playTrack':
        return this.transport.trackDriver.play(event.playId, event.positionSec, event.rate)
      case 'pauseTrack':
        return this.transport.trackDriver.pause()
    }
  }

  /** Sets the zoom of the current view, to a tenth. */
  setZoom(requestedZoom: number): void {
    const zoom = clamp(Math.round(10 * requestedZoom) / 10, MIN_ZOOM, MAX_ZOOM)
    const isRoll = this.store.getState().view === 'pianoRoll'
    this.store.setState(isRoll ? { rollZoom: zoom } : { notationZoom: zoom })
  }

  /** Returns to the synthesizer, which frees any loaded audio file. */
  releaseTrack(): void {
    void this.transport.setAudioSource({ kind: 'transcription' })
  }
}
