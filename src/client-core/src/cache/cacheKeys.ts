import { removeKeys, type KeyValueStorage } from './KeyValueStorage'

/** Increment when the shape of a cached response changes. Older entries are then discarded. */
const CACHE_VERSION = 1
const CACHE_PREFIX = 'cache.'

export function buildCacheKey(userId: string, name: string): string {
  return `${CACHE_PREFIX}v${CACHE_VERSION}.${userId}.${name}`
}

/** Removes every cache entry, except those of `keptUserId` in the current version. */
export function purgeCache(storage: KeyValueStorage, keptUserId: string | null): Promise<void> {
  const isKept = (key: string) =>
    keptUserId !== null && key.startsWith(buildCacheKey(keptUserId, ''))
  return removeKeys(storage, (key) => key.startsWith(CACHE_PREFIX) && !isKept(key))
}
