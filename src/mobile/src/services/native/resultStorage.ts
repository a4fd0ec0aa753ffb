import { exists, readdir, readFile, writeFile } from '@dr.pogodin/react-native-fs'
import type { KeyValueStorage } from '@scorelark/client-core'
import { moveToPath, removePath, resolvePath, withTemporaryFile } from './sandbox'

const DIRECTORY = 'documents/results'

/** One file per key: AsyncStorage on Android cannot read back a value as large as a score. */
export const resultStorage: KeyValueStorage = {
  async getItem(key) {
    const absolutePath = resolvePath(`${DIRECTORY}/${key}`)
    return (await exists(absolutePath)) ? readFile(absolutePath) : null
  },
  setItem: (key, value) =>
    withTemporaryFile(async (temporaryPath) => {
      await writeFile(temporaryPath, value)
      await moveToPath(temporaryPath, `${DIRECTORY}/${key}`)
    }),
  removeItem: (key) => removePath(`${DIRECTORY}/${key}`),
  async getAllKeys() {
    const absolutePath = resolvePath(DIRECTORY)
    return (await exists(absolutePath)) ? readdir(absolutePath) : []
  },
}
