import type { Upload, UploadSource } from './types'

export function getUploadPercent({ source, sentBytes }: Upload): number {
  return source.kind === 'videoLink' ? 0 : Math.floor((100 * sentBytes) / source.sizeBytes)
}

export function getSourceDurationSec(source: UploadSource): number | null {
  return source.kind === 'videoLink'
    ? source.trimEndSec - source.trimStartSec
    : (source.durationSec ?? null)
}
