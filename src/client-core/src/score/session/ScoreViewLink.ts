import { shallow } from 'zustand/shallow'
import type { ScoreApi } from '../api/scoreApi'
import type { Draft } from '../editor/reducer'
import { getTrackId } from '../player/audioSources'
import { buildSequence, getPlaybackDurationSec } from '../player/sequence'
import type { NotationLayout, ScoreMarks, PlayerSettings, ScoreViewCommand } from '../protocol'
import type { Chunk } from '../types'
import { buildNotationLayout } from '../viewer/notationLayout'
import { listUncertainNotes } from '../viewer/selection'
import type { ScoreLoader } from './ScoreLoader'
import {
  selectLoop,
  selectRevision,
  selectScore,
  selectSilentChannelIds,
  type ScoreState,
  type ScoreStore,
} from './state'

const MAX_PREVIEW_CHUNK_COUNT = 16

function buildLayout(state: ScoreState, { revision }: Draft): NotationLayout | null {
  if (state.view === 'pianoRoll') return null
  const score = { revision, instruments: state.instruments }
  return buildNotationLayout(score, state.view, state.hiddenPartIds, state.notationZoom)
}

function buildMarks(state: ScoreState): ScoreMarks {
  const uncertainNotes = state.showsUncertain ? listUncertainNotes(selectRevision(state)) : []
  return {
    selectedNoteIds: state.selectedNoteIds,
    uncertainNoteIds: uncertainNotes.map((note) => note.id),
    showsCursor: state.showsCursor,
  }
}

function buildPlayerSettings(state: ScoreState): PlayerSettings {
  return {
    rate: state.speedPercent / 100,
    loop: selectLoop(state),
    hasMetronome: state.hasMetronome,
    hasCountIn: state.hasCountIn,
    silentChannelIds: selectSilentChannelIds(state),
    trackId: getTrackId(state.audioSource),
  }
}

/** Mirrors the store into the score view, sending only what changed, and serves its chunks. */
export class ScoreViewLink {
  private sendCommand: ((command: ScoreViewCommand) => void) | null = null
  private isReady = false
  private readonly sentInputs = new Map<string, unknown[]>()
  /** The last draft that the server confirmed, and so the one that can be engraved. */
  private draft: Draft
  private version = 0

  constructor(
    private readonly store: ScoreStore,
    private readonly api: ScoreApi,
    private readonly loader: ScoreLoader
  ) {
    this.draft = store.getState().editor.present
    store.subscribe(() => this.sync())
  }

  attach(sendCommand: (command: ScoreViewCommand) => void): () => void {
    this.sendCommand = sendCommand
    return () => {
      this.sendCommand = null
      this.isReady = false
    }
  }

  /** Sends the whole state, to a view that has just started or whose drawing failed. */
  resend(): void {
    this.isReady = true
    this.sentInputs.clear()
    this.store.setState({ notationStatus: 'pending' })
  }

  send(command: ScoreViewCommand): void {
    if (this.isReady) this.sendCommand?.(command)
  }

  /** Has an idle viewer prepare the TAB while it shows the notation, and the other way round. */
  prerenderOtherView(): void {
    const state = this.store.getState()
    const hasTab = this.draft.revision.parts.some((part) => part.hasTab)
    if (!hasTab || state.isEditing || state.status.state !== 'paused') return
    const view = state.view === 'tab' ? 'notation' : 'tab'
    const layout = buildLayout({ ...state, view }, this.draft)
    if (layout) this.send({ type: 'prerenderLayout', layout })
  }

  async serveChunks(version: number, chunkIndices: number[]): Promise<void> {
    if (version !== this.version) return
    if (this.store.getState().notationStatus === 'pending') {
      this.store.setState({ notationStatus: 'drawing' })
    }
    const { notation } = this.draft
    const previewedChunks =
      notation?.chunks.filter(({ index }) => chunkIndices.includes(index)) ?? []
    const missingIndices = chunkIndices.filter(
      (index) => !previewedChunks.some((chunk) => chunk.index === index)
    )
    const isEdited = (index: number) => notation?.changedChunkIndices.includes(index)
    const sendChunks = (chunks: Chunk[]) => {
      if (chunks.length > 0) this.send({ type: 'addChunks', version, chunks })
    }
    try {
      sendChunks(previewedChunks)
      await Promise.all([
        this.loader.loadChunks(missingIndices.filter((index) => !isEdited(index))).then(sendChunks),
        this.previewChunks(this.draft, missingIndices.filter(isEdited)).then(sendChunks),
      ])
    } catch {
      if (version === this.version) this.store.setState({ notationStatus: 'failed' })
    }
  }

  /** Has the server engrave the sorted `indices` of an unsaved `draft`. */
  private async previewChunks(draft: Draft, indices: number[]): Promise<Chunk[]> {
    if (indices.length === 0) return []
    const [start] = indices
    const { chunks } = await this.api.previewEdit({
      baseRevisionNumber: draft.revision.number,
      operations: draft.operations,
      chunkRange: {
        start,
        count: Math.min(indices[indices.length - 1] - start + 1, MAX_PREVIEW_CHUNK_COUNT),
      },
    })
    const remainingIndices = indices.filter((index) => index >= start + MAX_PREVIEW_CHUNK_COUNT)
    return [...chunks, ...(await this.previewChunks(draft, remainingIndices))]
  }

  private sync() {
    const state = this.store.getState()
    if (state.editor.present.notation) this.draft = state.editor.present
    if (!this.isReady || !state.isLoaded) return
    const revision = selectRevision(state)
    this.syncNotation(state)
    const { selectedNoteIds, showsCursor, showsUncertain } = state
    if (this.hasChanged('marks', [selectedNoteIds, showsCursor, showsUncertain && revision])) {
      this.send({ type: 'setMarks', marks: buildMarks(state) })
    }
    // The sequence is the largest message, so it waits until it is to be heard.
    if (state.status.state !== 'paused' && this.hasChanged('sequence', [revision])) {
      this.send({ type: 'setSequence', channels: buildSequence(selectScore(state)) })
    }
    const settings = buildPlayerSettings(state)
    if (this.hasChanged('settings', [JSON.stringify(settings)])) {
      this.send({ type: 'setPlayerSettings', settings })
    }
    // A new view takes over the position of the previous one, and a request to play made meanwhile.
    if (this.hasChanged('position', [])) {
      this.send({ type: 'seek', positionSec: state.status.positionSec })
      if (state.status.state === 'loading') this.send({ type: 'play' })
    }
  }

  private syncNotation(state: ScoreState) {
    const { view, hiddenPartIds, notationZoom } = state
    const isLayoutChanged = this.hasChanged('layout', [view, hiddenPartIds, notationZoom])
    if (this.hasChanged('score', [this.draft])) {
      const { revision } = this.draft
      const { beats, measures } = revision
      this.version += 1
      this.send({
        type: 'setScore',
        version: this.version,
        timeline: { beats, measures, durationSec: getPlaybackDurationSec(revision) },
        layout: buildLayout(state, this.draft),
      })
    } else if (isLayoutChanged) {
      this.send({ type: 'setLayout', layout: buildLayout(state, this.draft) })
    }
  }

  /** Records the `inputs` of the message `key`, and returns whether they differ from the last. */
  private hasChanged(key: string, inputs: unknown[]): boolean {
    const previousInputs = this.sentInputs.get(key)
    this.sentInputs.set(key, inputs)
    return !shallow(previousInputs, inputs)
  }
}
