import type { DocumentPicker, OutgoingFile, ShareSheet } from '../../../src/services/documents'
import { readFile, writeFile } from './files'
import { showSystemDialog } from './systemDialog'

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.mp3' })
    input.onchange = () => resolve(input.files?.[0])
    input.oncancel = () => resolve(undefined)
    input.click()
  })
}

async function downloadFile({ path, name }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(await readFile(path))
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

export const documentPicker: DocumentPicker = {
  async pickMp3() {
    const file = await chooseFile()
    if (!file) return null
    return {
      name: file.name,
      mimeType: file.type || null,
      sizeBytes: file.size,
      copyTo: (path) => writeFile(path, file),
    }
  },
  async saveFile(file) {
    await downloadFile(file)
    return true
  },
}

export const shareSheet: ShareSheet = {
  async shareFile(file) {
    const choice = await showSystemDialog({
      title: 'Share sheet',
      message: file.name,
      choices: ['Download', 'Cancel'],
    })
    if (choice === 'Download') await downloadFile(file)
  },
  async shareLink({ url }) {
    const choice = await showSystemDialog({
      title: 'Share sheet',
      message: url,
      choices: ['Copy', 'Cancel'],
    })
    if (choice === 'Copy') await navigator.clipboard.writeText(url)
  },
}
