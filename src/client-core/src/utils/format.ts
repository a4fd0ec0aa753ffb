import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { t } from 'i18next'

export const SECONDS_PER_MINUTE = 60
export const BYTES_PER_MEGABYTE = 1024 * 1024

const SECONDS_PER_HOUR = 3600
const BYTES_PER_KILOBYTE = 1024
const ETA_STEP_SEC = 5

/** Formats `totalSec` as `1:05`, or as `1:01:05` from an hour on. Fractions are dropped. */
export function formatClock(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec))
  const hours = Math.floor(wholeSec / SECONDS_PER_HOUR)
  const minutes = String(Math.floor((wholeSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE))
  const seconds = String(wholeSec % SECONDS_PER_MINUTE).padStart(2, '0')
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`
}

/**
 * Parses `90`, `1:30` or `1:01:30` into seconds, or returns null.
 * A point or a comma counts as a colon, because numeric keypads have none.
 */
export function parseClock(text: string): number | null {
  const compactText = text
    .normalize('NFKC')
    .replace(/\s*([:.,])\s*/g, ':')
    .trim()
  if (!/^\d{1,6}(:[0-5]\d){0,2}$/.test(compactText)) return null
  return compactText.split(':').reduce((sum, field) => sum * SECONDS_PER_MINUTE + Number(field), 0)
}

/** Rounds up, so that a file just over a limit never reads as equal to the limit. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) {
    return t('format.kilobytes', { value: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
  }
  return t('format.megabytes', { value: Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10 })
}

/** Formats an ISO timestamp as `8 Jan`, with the year unless it is the current one. */
export function formatDay(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy')
}

/** Formats an ISO timestamp in the past as `Today, 14:05`, `Yesterday` or its day. */
export function formatDate(timestamp: string): string {
  if (isToday(timestamp)) return t('format.today', { time: format(timestamp, 'HH:mm') })
  return isYesterday(timestamp) ? t('format.yesterday') : formatDay(timestamp)
}

export function formatEta(etaSec: number): string {
  const roundedSec = Math.round(etaSec / ETA_STEP_SEC) * ETA_STEP_SEC
  if (roundedSec <= 0) return t('format.etaSoon')
  if (roundedSec < SECONDS_PER_MINUTE) return t('format.etaSeconds', { count: roundedSec })
  return t('format.etaMinutes', { count: Math.round(etaSec / SECONDS_PER_MINUTE) })
}
