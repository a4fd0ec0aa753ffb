import type { ScoreApi } from '../api/scoreApi'
import { clamp } from '../numbers'
import type { LoadTrack } from '../player/TrackDriver'
import type { ScoreViewCommand, ScoreViewConnection, ScoreViewEvent } from '../protocol'
import { t } from '../text'
import type { AudioSource } from '../types'
import { EditBackup } from './EditBackup'
import { Editor, type UnsavedEdits } from './Editor'
import { NoteActions } from './NoteActions'
import { ScoreLoader, type OfflineCopy } from './ScoreLoader'
import { ScoreViewLink } from './ScoreViewLink'
import { Selection } from './Selection'
import { createScoreStore } from './state'
import type { StoredValue } from './StoredValue'
import { Transport } from './Transport'

export const MIN_ZOOM = 0.6
export const MAX_ZOOM = 2.4

export interface ScoreSessionOptions {
  api: ScoreApi
  isOwned: boolean
  loadTrack?: LoadTrack
  offlineStorage?: StoredValue<OfflineCopy>
  editStorage?: StoredValue<UnsavedEdits>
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
  private readonly editBackup: EditBackup | undefined

  constructor({ api, isOwned, loadTrack, offlineStorage, editStorage }: ScoreSessionOptions) {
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
    this.editBackup =
      editStorage && new EditBackup(this.store, editStorage, this.loader, this.editor)
  }

  /** Opens the score with any unsaved edits of an earlier session, or updates the open one. */
  async loadScore(): Promise<void> {
    await this.editBackup?.restoreEdits()
    await this.loader.refresh()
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
        this.store.setState({ notationStatus: 'rendered' })
        return this.link.prerenderOtherView()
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
