import { noop } from '@tanstack/react-query'
import { ChunkLoader } from '../api/ChunkLoader'
import type { ScoreApi } from '../api/scoreApi'
import { createEditorState, type EditorState } from '../editor/reducer'
import type { Chunk, Score } from '../types'
import { selectIsDirty, type ScoreStore } from './state'
import type { StoredValue } from './StoredValue'

/** Everything that opening a result needs. It is one value, so a stored copy is always complete. */
export interface OfflineCopy extends Score {
  chunks: Chunk[]
}

/** Keeps the saved revision current, from the offline copy and from the server. */
export class ScoreLoader {
  private chunkLoader: ChunkLoader
  private lastRefresh = Promise.resolve()

  constructor(
    private readonly store: ScoreStore,
    private readonly api: ScoreApi,
    private readonly offlineStorage: StoredValue<OfflineCopy> | undefined
  ) {
    this.chunkLoader = new ChunkLoader(api, store.getState().editor.base)
  }

  /** Shows the offline copy at once, then a newer revision if there is one and no edit is open. */
  refresh(): Promise<void> {
    // Refreshes run in sequence, so that a second one finds the first one's download.
    this.lastRefresh = this.lastRefresh.catch(noop).then(() => this.loadNewestRevision())
    return this.lastRefresh
  }

  /** Shows one particular revision, from the offline copy if that holds it. */
  async openRevision(revisionNumber: number): Promise<void> {
    const copy = await this.offlineStorage?.read()
    if (copy?.revision.number === revisionNumber) this.showOfflineCopy(copy)
    else this.showDownloadedScore(await this.downloadScore(revisionNumber))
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
    const copy = this.store.getState().isLoaded ? null : await this.offlineStorage?.read()
    if (copy) this.showOfflineCopy(copy)
    const { isLoaded, editor } = this.store.getState()
    if (isLoaded && (await this.api.getRevisionNumber()) === editor.base.number) return

    const score = await this.downloadScore()
    const state = this.store.getState()
    const isNewer = score.revision.number > state.editor.base.number
    if (isNewer && !selectIsDirty(state) && !state.isBusy) this.showDownloadedScore(score)
  }

  private async downloadScore(revisionNumber?: number): Promise<Score> {
    const [revision, instruments] = await Promise.all([
      this.api.getRevision(revisionNumber),
      this.api.getInstruments(),
    ])
    return { revision, instruments }
  }

  private showDownloadedScore({ revision, instruments }: Score) {
    this.store.setState({ instruments })
    this.setBase(createEditorState(revision))
  }

  private showOfflineCopy({ revision, instruments, chunks }: OfflineCopy) {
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
