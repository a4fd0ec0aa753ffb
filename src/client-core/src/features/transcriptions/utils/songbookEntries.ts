import type { Transcription } from '../../../api/types'
import { matchesSearch } from '../../../utils/search'
import type { Upload } from '../../uploads/types'
import { getSourceDurationSec, getUploadPercent } from '../../uploads/uploadProgress'
import { matchesStatusFilter, type StatusFilter } from './status'

type EntryField =
  | 'id'
  | 'title'
  | 'sourceKind'
  | 'mode'
  | 'status'
  | 'progress'
  | 'durationSec'
  | 'createdAt'
  | 'isDemo'

/** A transcription, or an upload from this device that will become one. */
export interface SongbookEntry extends Pick<Transcription, EntryField> {
  isUpload?: boolean
}

export interface SongbookFilter {
  search: string
  status: StatusFilter
}

export function matchesFilter(entry: SongbookEntry, { search, status }: SongbookFilter): boolean {
  return matchesStatusFilter(entry.status, status) && matchesSearch(entry.title, search)
}

/** The entries of the `uploads` that have no job among `transcriptions` yet, newest first. */
export function buildUploadEntries(
  uploads: Upload[],
  transcriptions: Transcription[]
): SongbookEntry[] {
  return uploads
    .filter((upload) => upload.status !== 'done')
    .filter((upload) => !transcriptions.some(({ sourceId }) => sourceId === upload.sourceId))
    .map(buildUploadEntry)
    .reverse()
}

function buildUploadEntry(upload: Upload): SongbookEntry {
  return {
    id: upload.id,
    title: upload.settings.title,
    sourceKind: upload.source.kind,
    mode: upload.settings.mode,
    status: upload.status === 'failed' ? 'failed' : 'uploading',
    progress: getUploadPercent(upload),
    durationSec: getSourceDurationSec(upload.source),
    createdAt: upload.createdAt,
    isDemo: false,
    isUpload: true,
  }
}
