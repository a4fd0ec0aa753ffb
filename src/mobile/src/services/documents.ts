import type { FilePath } from './files'

/** Android's document providers may omit any of the metadata. */
export interface PickedFile {
  name: string | null
  mimeType: string | null
  sizeBytes: number | null
  copyTo(path: FilePath): Promise<void>
}

export interface OutgoingFile {
  /** A path under `cache/` that ends with `name`. Android shares no other directory. */
  path: FilePath
  name: string
  mimeType: string
}

export interface DocumentPicker {
  /** Returns null if the user cancels. */
  pickMp3(): Promise<PickedFile | null>
  /** Returns false if the user cancels. */
  saveFile(file: OutgoingFile): Promise<boolean>
}

export interface ShareSheet {
  shareFile(file: OutgoingFile): Promise<void>
  shareLink(link: { url: string; title: string }): Promise<void>
}
