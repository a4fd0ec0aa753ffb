import type { KeyValueStorage } from '@scorelark/client-core'
import { hasFile, listFiles, readFile, removePath, writeFile } from './files'

const RESULT_DIRECTORY = 'documents/results'

export function createLocalStorage(name: string): KeyValueStorage {
  const prefix = `${name}/`
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  }
}

const getResultPath = (key: string) => `${RESULT_DIRECTORY}/${key}`

export const resultStorage: KeyValueStorage = {
  async getItem(key) {
    if (!(await hasFile(getResultPath(key)))) return null
    return (await readFile(getResultPath(key))).text()
  },
  setItem: (key, value) => writeFile(getResultPath(key), value),
  removeItem: (key) => removePath(getResultPath(key)),
  async getAllKeys() {
    const paths = await listFiles(RESULT_DIRECTORY)
    return paths.map((path) => path.slice(RESULT_DIRECTORY.length + 1))
  },
}
