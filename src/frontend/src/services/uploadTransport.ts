import type { UploadTransport } from '@scorelark/client-core'
import axios from 'axios'
import { createStore, del, get, set } from 'idb-keyval'
import { nanoid } from 'nanoid'

const fileStore = createStore('scorelark-uploads', 'files')

/** Copies `file` into IndexedDB, so that its upload survives a reload, and returns its `fileUri`. */
export async function storeUploadFile(file: File): Promise<string> {
  const fileUri = nanoid()
  // Safari's private windows store buffers but no blobs.
  await set(fileUri, await file.arrayBuffer(), fileStore)
  return fileUri
}

const readFile = (fileUri: string) => get<ArrayBuffer>(fileUri, fileStore)

export const uploadTransport: UploadTransport = {
  async sendChunk({ fileUri, startByte, endByte, url, headers, signal, onProgress }) {
    const content = await readFile(fileUri)
    const response = await axios.put<string>(url, content?.slice(startByte, endByte), {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: (event) => onProgress(event.loaded),
    })
    return { status: response.status, body: response.data }
  },
  hasFile: async (fileUri) => (await readFile(fileUri)) !== undefined,
  removeFile: (fileUri) => del(fileUri, fileStore),
}
