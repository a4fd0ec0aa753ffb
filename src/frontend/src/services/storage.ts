import type { KeyValueStorage } from '@scorelark/client-core'
import { createStore, del, get, keys, set } from 'idb-keyval'

export const localKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
}

const resultStore = createStore('scorelark-results', 'results')

/** Scores exceed the quota of `localStorage`, so they are kept in IndexedDB. */
export const resultStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, resultStore)) ?? null,
  setItem: (key, value) => set(key, value, resultStore),
  removeItem: (key) => del(key, resultStore),
  getAllKeys: () => keys<string>(resultStore),
}
