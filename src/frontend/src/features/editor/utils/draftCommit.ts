import { create } from 'zustand'

/** Whether a field of the editor holds text that is not applied to the score yet. */
export const useHasDraft = create(() => false)

let pendingCommit: Promise<boolean> | null = null

/** Runs `commit` unless another is pending. It resolves with whether the text was accepted. */
export function runDraftCommit(commit: () => Promise<boolean>): Promise<boolean> {
  pendingCommit ??= commit().finally(() => {
    pendingCommit = null
  })
  return pendingCommit
}

/** Commits the text that is still being typed, if any. Resolves with false if it was refused. */
export async function flushDraft(): Promise<boolean> {
  if (document.activeElement instanceof HTMLInputElement) document.activeElement.blur()
  return pendingCommit ?? true
}
