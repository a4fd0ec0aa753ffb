import { t } from 'i18next'
import { BYTES_PER_MEGABYTE, formatClock, formatFileSize } from '../../../utils/format'

export const MAX_MP3_SIZE_BYTES = 50 * BYTES_PER_MEGABYTE
export const MIN_DURATION_SEC = 3
export const MAX_DURATION_SEC = 600

const MP3_NAME_PATTERN = /\.mp3\s*$/i
const MP3_TYPE_PATTERN = /^audio\/(x-)?(mpeg-?3?|mp3)\b/i

/** What a file picker reports. Any value can be unknown. */
export interface FileDescription {
  name?: string | null
  mimeType?: string | null
  sizeBytes?: number | null
  durationSec?: number | null
}

/** Returns why audio of `durationSec` cannot be transcribed, in the user's words, or null. */
export function findDurationProblem(durationSec: number): string | null {
  if (durationSec < MIN_DURATION_SEC) return t('validation.audioTooShort')
  // Encoders pad an MP3, so ten minutes of audio measure slightly more.
  if (Math.floor(durationSec) > MAX_DURATION_SEC) {
    return t('validation.audioTooLong', { duration: formatClock(durationSec) })
  }
  return null
}

function canBeMp3({ name, mimeType }: FileDescription) {
  if (!name && !mimeType) return true
  return MP3_NAME_PATTERN.test(name ?? '') || MP3_TYPE_PATTERN.test(mimeType ?? '')
}

/** Returns why `file` cannot be uploaded, or null. The server checks what is unknown here. */
export function findMp3Problem(file: FileDescription): string | null {
  const { sizeBytes, durationSec } = file
  if (!canBeMp3(file)) return t('validation.notMp3')
  if (sizeBytes === 0) return t('validation.emptyFile')
  if (sizeBytes && sizeBytes > MAX_MP3_SIZE_BYTES) {
    const limit = formatFileSize(MAX_MP3_SIZE_BYTES)
    return t('validation.fileTooLarge', { size: formatFileSize(sizeBytes), limit })
  }
  return durationSec ? findDurationProblem(durationSec) : null
}
