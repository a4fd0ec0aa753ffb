import type { KeyValueStorage } from '../../src/cache/KeyValueStorage'
import type { Tokens, TokenStorage } from '../../src/session/credentials'

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>()
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  }
}

export function createMemoryTokenStorage(): TokenStorage {
  let storedTokens: Tokens | null = null
  return {
    load: async () => storedTokens,
    save: async (tokens) => void (storedTokens = tokens),
    clear: async () => void (storedTokens = null),
  }
}
