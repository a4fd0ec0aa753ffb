import type { AxiosInstance } from 'axios'
import { ApiError } from '../../../api/ApiError'
import type { Export } from '../../../api/types'

const FIRST_POLL_DELAY_MS = 150
const MAX_POLL_DELAY_MS = 1000
const POLL_BACKOFF_FACTOR = 1.3
const EXPORT_TIMEOUT_MS = 180_000

/** Polls until `statusField` of the export is no longer pending. Rejects if it has failed. */
export async function waitForExport(
  api: AxiosInstance,
  initialExport: Export,
  statusField: 'status' | 'previewStatus',
  signal?: AbortSignal
): Promise<Export> {
  const deadline = Date.now() + EXPORT_TIMEOUT_MS
  let currentExport = initialExport
  let delayMs = FIRST_POLL_DELAY_MS
  while (currentExport[statusField] === 'pending' && Date.now() < deadline) {
    await new Promise<void>((resolve) => setTimeout(resolve, delayMs))
    delayMs = Math.min(delayMs * POLL_BACKOFF_FACTOR, MAX_POLL_DELAY_MS)
    currentExport = (await api.get<Export>(`/exports/${initialExport.id}`, { signal })).data
  }

  const { id, errorCode, [statusField]: status } = currentExport
  if (status === 'ready') return currentExport
  throw new ApiError(
    errorCode ?? 'SERVICE_UNAVAILABLE',
    `exportId=${id} has ${statusField}=${status}`
  )
}
