/** Removes `toggledIds` from `ids` if all of them are there, and adds them otherwise. */
export function toggleIds(ids: string[], toggledIds: string[]): string[] {
  const otherIds = ids.filter((id) => !toggledIds.includes(id))
  return toggledIds.every((id) => ids.includes(id)) ? otherIds : [...otherIds, ...toggledIds]
}

/** Returns an id for a new note or chord that no other client editing the score will choose. */
export function createId(): string {
  return `u${Date.now().toString(36)}${Math.random().toString(36).slice(2, 10)}`
}
