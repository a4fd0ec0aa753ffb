import type { TranscriptionStatus } from '../../../api/types'

export const STATUS_FILTERS = ['all', 'active', 'ready', 'failed'] as const

export type StatusFilter = (typeof STATUS_FILTERS)[number]

export function isActiveStatus(status: TranscriptionStatus): boolean {
  return status === 'uploading' || status === 'queued' || status === 'processing'
}

export function matchesStatusFilter(status: TranscriptionStatus, filter: StatusFilter): boolean {
  return filter === 'active' ? isActiveStatus(status) : filter === 'all' || filter === status
}
