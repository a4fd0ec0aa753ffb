import type { UploadTransport } from '@scorelark/client-core'
import axios from 'axios'
import { createStore, del, get, set } from 'idb-keyval'
import { nanoid } from 'nanoid'

const CHUNK_TIMEOUT_MS = 180_000

const fileStore = createStore('scorelark-uploads', 'files')
/** IndexedDB returns only whole values, so a file is read once rather than for each chunk. */
const loadedFiles = new Map<string, ArrayBuffer | undefined>()

/** Copies `file` into IndexedDB, so that its upload survives a reload, and returns its `fileUri`. */
export async function storeUploadFile(file: File): Promise<string> {
  const fileUri = nanoid()
  // Safari's private windows store buffers but no blobs.
  await set(fileUri, await file.arrayBuffer(), fileStore)
  return fileUri
}

async function readFile(fileUri: string) {
  if (!loadedFiles.has(fileUri)) loadedFiles.set(fileUri, await get(fileUri, fileStore))
  return loadedFiles.get(fileUri)
}

export const uploadTransport: UploadTransport = {
  async sendChunk({ fileUri, startByte, endByte, url, headers, signal, onProgress }) {
    const content = await readFile(fileUri)
    const response = await axios.put<string>(url, content?.slice(startByte, endByte), {
      headers,
      signal,
      timeout: CHUNK_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: (event) => onProgress(event.loaded),
    })
    return { status: response.status, body: response.data }
  },
  hasFile: async (fileUri) => (await readFile(fileUri)) !== undefined,
  removeFile(fileUri) {
    loadedFiles.delete(fileUri)
    return del(fileUri, fileStore)
  },
}
