import { unlink } from '@dr.pogodin/react-native-fs'
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker'
import { Platform } from 'react-native'
import Share from 'react-native-share'
import type { DocumentPicker, ShareSheet } from '../documents'
import type { FilePath } from '../files'
import { buildFileUrl, getParentDirectory, moveToPath } from './sandbox'

/** iOS filters by uniform type identifier, and ignores a MIME type. */
const MP3_TYPE = Platform.OS === 'ios' ? 'public.mp3' : 'audio/mpeg'

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return []
  throw error
}

async function copyDocument(uri: string, targetPath: FilePath): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.mp3' }],
    destination: 'cachesDirectory',
  })
  if (copy.status === 'error') throw new Error(`Cannot copy uri=${uri}: ${copy.copyError}`)
  const copyPath = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'))
  await moveToPath(copyPath, targetPath)
  // `keepLocalCopy` creates a directory for each call.
  await unlink(getParentDirectory(copyPath))
}

export const documentPicker: DocumentPicker = {
  async pickMp3() {
    const [document] = await pick({ type: MP3_TYPE }).catch(ignoreCancellation)
    if (!document) return null
    return {
      name: document.name,
      mimeType: document.type,
      sizeBytes: document.size,
      copyTo: (path) => copyDocument(document.uri, path),
    }
  },
  async saveFile({ path, name, mimeType }) {
    const options = { sourceUris: [buildFileUrl(path)], fileName: name, mimeType, copy: true }
    const [document] = await saveDocuments(options).catch(ignoreCancellation)
    if (document?.error) throw new Error(`Cannot save path=${path}: ${document.error}`)
    return document !== undefined
  },
}

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    await Share.open({ url: buildFileUrl(path), type: mimeType, failOnCancel: false })
  },
  async shareLink({ url, title }) {
    await Share.open({ url, subject: title, failOnCancel: false })
  },
}
