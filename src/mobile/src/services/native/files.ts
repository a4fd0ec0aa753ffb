import { copyFile, exists, readFile, stat } from '@dr.pogodin/react-native-fs'
import { HTTP_OK } from '@scorelark/client-core'
import BlobUtil from 'react-native-blob-util'
import type { DownloadRequest, Files } from '../files'
import { moveToPath, prepareTarget, removePath, resolvePath, withTemporaryFile } from './sandbox'

const STALL_TIMEOUT_MS = 60_000

/** Android sets no read timeout on a download to a file, so a stalled one is cancelled here. */
async function fetchToFile(
  { url, headers }: DownloadRequest,
  absolutePath: string
): Promise<number> {
  const task = BlobUtil.config({ path: absolutePath }).fetch('GET', url, headers)
  const startStallTimer = () => setTimeout(() => task.cancel(), STALL_TIMEOUT_MS)
  let stallTimer = startStallTimer()
  try {
    const response = await task.progress(() => {
      clearTimeout(stallTimer)
      stallTimer = startStallTimer()
    })
    return response.info().status
  } finally {
    clearTimeout(stallTimer)
  }
}

export const files: Files = {
  exists: (path) => exists(resolvePath(path)),
  getSizeBytes: async (path) => (await stat(resolvePath(path))).size,
  copy: async (sourcePath, targetPath) =>
    copyFile(resolvePath(sourcePath), await prepareTarget(targetPath)),
  remove: removePath,
  download: (request) =>
    withTemporaryFile(async (temporaryPath) => {
      // blob-util resolves for an error status too, with the error's body in the file.
      const status = await fetchToFile(request, temporaryPath)
      if (status !== HTTP_OK) return { status, body: await readFile(temporaryPath) }
      await moveToPath(temporaryPath, request.path)
      return { status, body: '' }
    }),
}
