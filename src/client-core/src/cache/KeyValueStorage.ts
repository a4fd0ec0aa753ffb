/** Keys contain only letters, digits, `.`, `_` and `-`, so they are valid file names. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
  getAllKeys(): Promise<readonly string[]>
}

/** Returns null when `key` is missing or unreadable, as after a write that was cut short. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string
): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null')
  } catch {
    return null
  }
}

export async function removeKeys(
  storage: KeyValueStorage,
  isRemoved: (key: string) => boolean
): Promise<void> {
  const keys = await storage.getAllKeys()
  await Promise.all(keys.filter(isRemoved).map((key) => storage.removeItem(key)))
}
