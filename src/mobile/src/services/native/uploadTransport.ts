import type { UploadTransport } from '@scorelark/client-core'
import BlobUtil from 'react-native-blob-util'
import type { FilePath } from '../files'
import { files } from './files'
import { resolvePath, withTemporaryFile } from './sandbox'

const CHUNK_TIMEOUT_MS = 60_000
const PROGRESS_INTERVAL_MS = 250

export const uploadTransport: UploadTransport = {
  hasFile: (fileUri) => files.exists(fileUri as FilePath),
  removeFile: (fileUri) => files.remove(fileUri as FilePath),
  // blob-util sends only whole files, so each chunk is sliced into a file of its own.
  sendChunk: ({ fileUri, startByte, endByte, url, headers, signal, onProgress }) =>
    withTemporaryFile(async (chunkPath) => {
      await BlobUtil.fs.slice(resolvePath(fileUri as FilePath), chunkPath, startByte, endByte)
      if (signal.aborted) throw new Error(`The upload to url=${url} was aborted`)

      const request = BlobUtil.config({ timeout: CHUNK_TIMEOUT_MS })
      const task = request.fetch('PUT', url, headers, BlobUtil.wrap(chunkPath))
      const cancelTask = () => void task.cancel()
      signal.addEventListener('abort', cancelTask)
      try {
        // The native side reports byte counts as strings.
        const reportProgress = (sentBytes: number) => onProgress(Number(sentBytes))
        const response = await task.uploadProgress(
          { interval: PROGRESS_INTERVAL_MS },
          reportProgress
        )
        return { status: response.info().status, body: await response.text() }
      } finally {
        signal.removeEventListener('abort', cancelTask)
      }
    }),
}
