import { buildCacheKey } from './cacheKeys'
import { readJson, removeKeys, type KeyValueStorage } from './KeyValueStorage'

/** The signed-in user's offline copies of opened results, as named JSON values. */
export interface ResultCache {
  read<Value>(transcriptionId: string, name: string): Promise<Value | null>
  write(transcriptionId: string, name: string, value: unknown): Promise<void>
  remove(transcriptionId: string): Promise<void>
}

export function createResultCache(
  storage: KeyValueStorage,
  getUserId: () => string | null
): ResultCache {
  function buildKeyPrefix(transcriptionId: string) {
    const userId = getUserId()
    return userId && buildCacheKey(userId, `${transcriptionId}.`)
  }

  return {
    async read(transcriptionId, name) {
      const prefix = buildKeyPrefix(transcriptionId)
      return prefix ? readJson(storage, prefix + name) : null
    },
    async write(transcriptionId, name, value) {
      const prefix = buildKeyPrefix(transcriptionId)
      if (prefix) await storage.setItem(prefix + name, JSON.stringify(value))
    },
    async remove(transcriptionId) {
      const prefix = buildKeyPrefix(transcriptionId)
      if (prefix) await removeKeys(storage, (key) => key.startsWith(prefix))
    },
  }
}
