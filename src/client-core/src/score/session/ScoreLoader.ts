import { noop } from '@tanstack/react-query'
import { ChunkLoader } from '../api/ChunkLoader'
import type { ScoreApi } from '../api/scoreApi'
import { createEditorState, type EditorState } from '../editor/reducer'
import type { Chunk, Score } from '../types'
import { selectIsDirty, type ScoreStore } from './state'

/** Everything that opening a result needs. It is one value, so a stored copy is always complete. */
export interface OfflineCopy extends Score {
  chunks: Chunk[]
}

export interface OfflineStorage {
  read(): Promise<OfflineCopy | null>
  write(copy: OfflineCopy): Promise<void>
}

/** Keeps the saved revision current, from the offline copy and from the server. */
export class ScoreLoader {
  private chunkLoader: ChunkLoader
  private lastRefresh = Promise.resolve()

  constructor(
    private readonly store: ScoreStore,
    private readonly api: ScoreApi,
    private readonly offlineStorage: OfflineStorage | undefined
  ) {
    this.chunkLoader = new ChunkLoader(api, store.getState().editor.base)
  }

  /** Shows the offline copy at once, then a newer revision if there is one and no edit is open. */
  refresh(): Promise<void> {
    // Refreshes run in sequence, so that a second one finds the first one's download.
    this.lastRefresh = this.lastRefresh.catch(noop).then(() => this.loadNewestRevision())
    return this.lastRefresh
  }

  /** Shows `editor`, whose base revision has just come from the server. */
  setBase(editor: EditorState): void {
    this.chunkLoader = new ChunkLoader(this.api, editor.base)
    this.store.setState({ editor, isLoaded: true })
    // After a failure the previous copy stays, and the next visit tries again.
    this.writeOfflineCopy().catch(noop)
  }

  loadChunks(chunkIndices: number[]): Promise<Chunk[]> {
    return this.chunkLoader.loadChunks(chunkIndices)
  }

  private async loadNewestRevision() {
    if (!this.store.getState().isLoaded) await this.openOfflineCopy()
    const { isLoaded, editor } = this.store.getState()
    if (isLoaded && (await this.api.getRevisionNumber()) === editor.base.number) return
    const [revision, instruments] = await Promise.all([
      this.api.getRevision(),
      this.api.getInstruments(),
    ])
    const state = this.store.getState()
    if (selectIsDirty(state) || state.isBusy || revision.number <= state.editor.base.number) return
    this.store.setState({ instruments })
    this.setBase(createEditorState(revision))
  }

  private async openOfflineCopy() {
    const copy = await this.offlineStorage?.read()
    if (!copy || this.store.getState().isLoaded) return
    const { revision, instruments, chunks } = copy
    this.chunkLoader = new ChunkLoader(this.api, revision, chunks)
    this.store.setState({ editor: createEditorState(revision), instruments, isLoaded: true })
  }

  private async writeOfflineCopy() {
    if (!this.offlineStorage) return
    const { editor, instruments } = this.store.getState()
    const chunks = await this.chunkLoader.loadAllChunks()
    if (editor.base !== this.store.getState().editor.base) return
    await this.offlineStorage.write({ revision: editor.base, instruments, chunks })
  }
}
