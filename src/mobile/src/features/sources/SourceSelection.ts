import type { FileSource, LinkSource } from '@scorelark/client-core'
import type { FilePath } from '../../services/files'

export type LocalSource = FileSource & { fileUri: FilePath }

export type SourceSelection = {
  source: LocalSource | LinkSource
  /** The title that Mode & Instruments starts with. */
  title: string
}
