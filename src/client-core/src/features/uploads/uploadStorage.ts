import { readJson, type KeyValueStorage } from '../../cache/KeyValueStorage'
import type { Upload } from './types'

// Uploads are not part of the cache: a recording must outlive an expired session.
const buildKey = (userId: string, uploadId: string) => `upload.${userId}.${uploadId}`

/** Returns the unfinished uploads of `userId`, oldest first. */
export async function loadUploads(storage: KeyValueStorage, userId: string): Promise<Upload[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(buildKey(userId, '')))
  const uploads = await Promise.all(keys.map((key) => readJson<Upload>(storage, key)))
  return uploads
    .filter((upload) => upload !== null)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
}

export function saveUpload(storage: KeyValueStorage, upload: Upload): Promise<void> {
  return storage.setItem(buildKey(upload.userId, upload.id), JSON.stringify(upload))
}

export function deleteUpload(storage: KeyValueStorage, upload: Upload): Promise<void> {
  return storage.removeItem(buildKey(upload.userId, upload.id))
}
