import type { UploadTransport } from '@scorelark/client-core'
import type { Files } from '../../../src/services/files'

// The Cache API stands in for the sandbox: it stores blobs by path and survives a reload.
const openSandbox = () => caches.open('sandbox')
const encodePath = (path: string) => `/${encodeURIComponent(path)}`

export async function hasFile(path: string): Promise<boolean> {
  return (await caches.match(encodePath(path))) !== undefined
}

export async function readFile(path: string): Promise<Blob> {
  const response = await caches.match(encodePath(path))
  if (!response) throw new Error(`No file at path=${path}`)
  return response.blob()
}

export async function writeFile(path: string, content: BodyInit): Promise<void> {
  await (await openSandbox()).put(encodePath(path), new Response(content))
}

export async function listFiles(directory: string): Promise<string[]> {
  const requests = await (await openSandbox()).keys()
  const paths = requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
  return paths.filter((path) => path.startsWith(`${directory}/`))
}

export async function removePath(path: string): Promise<void> {
  const sandbox = await openSandbox()
  for (const filePath of [path, ...(await listFiles(path))]) {
    await sandbox.delete(encodePath(filePath))
  }
}

export const files: Files = {
  exists: hasFile,
  getSizeBytes: async (path) => (await readFile(path)).size,
  copy: async (sourcePath, targetPath) => writeFile(targetPath, await readFile(sourcePath)),
  remove: removePath,
  async download({ url, headers, path }) {
    const response = await fetch(url, { headers })
    if (!response.ok) return { status: response.status, body: await response.text() }
    await writeFile(path, await response.blob())
    return { status: response.status, body: '' }
  },
}

export const uploadTransport: UploadTransport = {
  hasFile,
  removeFile: removePath,
  async sendChunk({ fileUri, startByte, endByte, url, headers, signal, onProgress }) {
    const body = (await readFile(fileUri)).slice(startByte, endByte)
    const response = await fetch(url, { method: 'PUT', headers, body, signal })
    onProgress(body.size)
    return { status: response.status, body: await response.text() }
  },
}
