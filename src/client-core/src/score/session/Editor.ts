import { noop } from '@tanstack/react-query'
import { getErrorCode } from '../../api/ApiError'
import { getErrorMessage } from '../../api/errorMessages'
import type { ScoreApi } from '../api/scoreApi'
import { createEditorState, listSteps, reduceEditor, type EditorAction } from '../editor/reducer'
import { replayOperations, type Replay } from '../editor/replay'
import { createId } from '../ids'
import { getChunkIndex } from '../protocol'
import { t } from '../text'
import { findMeasureAtTick } from '../timeline'
import type { ChunkRange, Operation, Preview } from '../types'
import type { ScoreLoader } from './ScoreLoader'
import {
  selectCursorTick,
  selectIsDirty,
  selectNotes,
  selectRevision,
  type Notice,
  type ScoreState,
  type ScoreStore,
} from './state'

export interface UnsavedEdits {
  baseRevisionNumber: number
  /** The operations of each undo step, oldest first. */
  steps: Operation[][]
  idempotencyKey: string
}

const VIEWING_STATE: Partial<ScoreState> = {
  isEditing: false,
  notice: null,
  selectedNoteIds: [],
  isMultiSelecting: false,
  showsUncertain: false,
}

const NO_CHUNKS: ChunkRange = { start: 0, count: 0 }

/** Returns the chunk being edited, so that one request brings both the notes and their notation. */
function chooseChunkRange(state: ScoreState): ChunkRange {
  if (state.view === 'pianoRoll') return NO_CHUNKS
  const tick = selectNotes(state).at(0)?.startTick ?? selectCursorTick(state)
  return { start: getChunkIndex(findMeasureAtTick(selectRevision(state), tick).index), count: 1 }
}

function isRejection(error: unknown): boolean {
  const code = getErrorCode(error)
  return code === 'INVALID_EDIT' || code === 'INVALID_REQUEST'
}

function waitForChange(store: ScoreStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe()
      resolve()
    })
  })
}

function describeReplay({ vanishedNoteIds, skippedCount }: Replay): string {
  const sentences = [
    t('editor.conflict'),
    vanishedNoteIds.length > 0 && t('editor.vanished', { count: vanishedNoteIds.length }),
    skippedCount > 0 && t('editor.skipped', { count: skippedCount }),
  ]
  return sentences.filter(Boolean).join(' ')
}

/** Runs the editor's reducer against the server: previews, saves and conflicts. */
export class Editor {
  private isConfirming = false
  /** Saving the same draft again repeats its key, in case only the response was lost. */
  private readonly saveKeys = new WeakMap<Operation[], string>()

  constructor(
    private readonly store: ScoreStore,
    private readonly api: ScoreApi,
    private readonly loader: ScoreLoader
  ) {}

  start(): void {
    this.store.setState({ isEditing: true })
  }

  /** Continues with the edits of an earlier session, whose base revision must be the one shown. */
  resume({ steps, idempotencyKey }: UnsavedEdits): void {
    const editor = steps.reduce(
      (state, operations) => reduceEditor(state, { type: 'edit', operations }),
      this.store.getState().editor
    )
    this.saveKeys.set(editor.present.operations, idempotencyKey)
    this.store.setState({ editor, isEditing: true })
    this.showNotice('info', t('editor.resumed'))
    void this.confirmDraft()
  }

  getUnsavedEdits(): UnsavedEdits | null {
    const state = this.store.getState()
    if (!selectIsDirty(state)) return null
    return {
      baseRevisionNumber: state.editor.base.number,
      steps: listSteps(state.editor),
      idempotencyKey: this.getSaveKey(state.editor.present.operations),
    }
  }

  discard(): void {
    const { base } = this.store.getState().editor
    this.store.setState({ ...VIEWING_STATE, editor: createEditorState(base) })
    // Another client's revision is held back while edits are open.
    this.loader.refresh().catch(noop)
  }

  /** Applies a note edit, an undo or a redo at once, and has the server confirm the result. */
  dispatch(action: EditorAction): void {
    const { isEditing, isBusy, editor } = this.store.getState()
    if (!isEditing || isBusy) return
    this.store.setState({ editor: reduceEditor(editor, action), notice: null })
    void this.confirmDraft()
  }

  dismissNotice(): void {
    this.store.setState({ notice: null })
    void this.confirmDraft()
  }

  /** Applies operations that only the server can compute. Returns a message if that fails. */
  async applyOnServer(operations: Operation[], rejectionMessage: string): Promise<string | null> {
    // Closing a sheet commits its typed text just after the correction that closed it.
    while (this.store.getState().isBusy) await waitForChange(this.store)
    const { isEditing, editor } = this.store.getState()
    if (!isEditing) return null
    this.store.setState({ isBusy: true, notice: null })
    try {
      const preview = await this.preview([...editor.present.operations, ...operations])
      const { present } = this.store.getState().editor
      const isUnchanged = present.operations === editor.present.operations
      if (isUnchanged) this.reduce({ type: 'edit', operations, preview })
      return null
    } catch (error) {
      return isRejection(error) ? rejectionMessage : getErrorMessage(error)
    } finally {
      this.store.setState({ isBusy: false })
    }
  }

  async applyCorrection(operation: Operation): Promise<string | null> {
    const message = await this.applyOnServer([operation], t('editor.correctionRejected'))
    if (message) this.showNotice('warning', message)
    return message
  }

  /** Saves and leaves the editor. Returns the new revision's number, or null if nothing was saved. */
  async save(): Promise<number | null> {
    const state = this.store.getState()
    if (state.isBusy || !selectIsDirty(state)) return null
    this.store.setState({ isBusy: true, notice: null })
    try {
      return await this.saveOrReplay()
    } catch (error) {
      this.showNotice('danger', t('editor.saveFailed', { reason: getErrorMessage(error) }))
      return null
    } finally {
      this.store.setState({ isBusy: false })
    }
  }

  private async saveOrReplay(): Promise<number | null> {
    const { base, present } = this.store.getState().editor
    const { operations } = present
    const idempotencyKey = this.getSaveKey(operations)
    try {
      const request = { baseRevisionNumber: base.number, operations, idempotencyKey }
      const revision = await this.api.saveEdit(request)
      this.loader.setBase(createEditorState(revision))
      this.store.setState(VIEWING_STATE)
      return revision.number
    } catch (error) {
      if (getErrorCode(error) !== 'REVISION_CONFLICT') throw error
      await this.replayOnCurrentRevision()
      return null
    }
  }

  private getSaveKey(operations: Operation[]): string {
    const key = this.saveKeys.get(operations) ?? createId()
    this.saveKeys.set(operations, key)
    return key
  }

  private async replayOnCurrentRevision() {
    const base = await this.api.getRevision()
    const { editor } = this.store.getState()
    const replay = await replayOperations(
      editor.present.operations,
      editor.base,
      base,
      (operations) => this.isValid(base.number, operations)
    )
    const { replacements, vanishedNoteIds } = replay
    this.loader.setBase(reduceEditor(editor, { type: 'rebase', base, replacements }))
    if (vanishedNoteIds.length > 0) this.store.setState({ selectedNoteIds: vanishedNoteIds })
    await this.confirmDraft()
    this.showNotice('warning', describeReplay(replay))
  }

  private async isValid(baseRevisionNumber: number, operations: Operation[]): Promise<boolean> {
    try {
      await this.api.previewEdit({ baseRevisionNumber, operations, chunkRange: NO_CHUNKS })
      return true
    } catch (error) {
      if (isRejection(error)) return false
      throw error
    }
  }

  /** Keeps one preview in flight, so that a burst of edits costs two requests. */
  private async confirmDraft(): Promise<void> {
    const { operations, notation } = this.store.getState().editor.present
    if (notation || this.isConfirming) return
    this.isConfirming = true
    try {
      this.reduce({ type: 'confirm', operations, preview: await this.preview(operations) })
    } catch (error) {
      const isStale = this.store.getState().editor.present.operations !== operations
      if (!isStale && !isRejection(error)) {
        const reason = getErrorMessage(error)
        return this.showNotice('warning', t('editor.previewFailed', { reason }))
      }
      if (!isStale) this.showNotice('warning', t('editor.rejected'))
      this.reduce({ type: 'reject', operations })
    } finally {
      this.isConfirming = false
    }
    if (this.store.getState().editor.present.operations !== operations) await this.confirmDraft()
  }

  private preview(operations: Operation[]): Promise<Preview> {
    const state = this.store.getState()
    const baseRevisionNumber = state.editor.base.number
    return this.api.previewEdit({
      baseRevisionNumber,
      operations,
      chunkRange: chooseChunkRange(state),
    })
  }

  private reduce(action: EditorAction) {
    this.store.setState(({ editor }) => ({ editor: reduceEditor(editor, action) }))
  }

  private showNotice(tone: Notice['tone'], message: string) {
    this.store.setState({ notice: { tone, message } })
  }
}
