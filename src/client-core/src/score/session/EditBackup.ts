import { noop } from '@tanstack/react-query'
import type { Editor, UnsavedEdits } from './Editor'
import type { ScoreLoader } from './ScoreLoader'
import { selectIsDirty, type ScoreStore } from './state'
import type { StoredValue } from './StoredValue'

/** Keeps the unsaved edits on the device, so that they outlive the app's process or the tab. */
export class EditBackup {
  private restoration: Promise<void> | undefined
  private lastWrite = Promise.resolve()

  constructor(
    store: ScoreStore,
    private readonly storage: StoredValue<UnsavedEdits>,
    private readonly loader: ScoreLoader,
    private readonly editor: Editor
  ) {
    store.subscribe((state, previous) => {
      const isChanged = state.editor.present.operations !== previous.editor.present.operations
      if (isChanged && (selectIsDirty(state) || selectIsDirty(previous))) this.writeEdits()
    })
  }

  /** Opens the editor with the stored edits, if any, once. A failed attempt can be repeated. */
  restoreEdits(): Promise<void> {
    this.restoration ??= this.openStoredEdits().catch((error: unknown) => {
      this.restoration = undefined
      throw error
    })
    return this.restoration
  }

  private async openStoredEdits() {
    const edits = await this.storage.read()
    if (!edits) return
    // If that revision is no longer the current one, saving resolves the conflict as usual.
    await this.loader.openRevision(edits.baseRevisionNumber)
    this.editor.resume(edits)
  }

  /** Writes run in sequence, so that an older state cannot replace a newer one. */
  private writeEdits() {
    const edits = this.editor.getUnsavedEdits()
    this.lastWrite = this.lastWrite.then(() => this.storage.write(edits)).catch(noop)
  }
}
