import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'
import type { Schemas } from '../../src/client-core/src/api/types'
import type { TestAccount } from './accounts'
import { CLIP_INSTRUMENTS, getClipFile, type ClipName } from './clips'

type Transcription = Schemas['TranscriptionResponse']
type TranscriptionFields = Omit<Schemas['CreateTranscriptionRequest'], 'sourceId'>

export const JOB_TIMEOUT_MS = 180_000
const POLL_OPTIONS = { timeout: JOB_TIMEOUT_MS, intervals: [250] }

export async function getJson<Body>(account: TestAccount, path: string): Promise<Body> {
  return (await account.api.get(path)).json()
}

async function postJson<Body>(account: TestAccount, path: string, data: object): Promise<Body> {
  return (await account.api.post(path, { data })).json()
}

/** Uploads an MP3 file of up to 8 MB and queues its job. */
export async function submitTranscription(
  account: TestAccount,
  mp3File: string,
  fields: TranscriptionFields
): Promise<Transcription> {
  const content = await readFile(mp3File)
  const source = await postJson<Schemas['SourceResponse']>(account, '/sources', {
    kind: 'upload',
    sizeBytes: content.length,
  })
  await account.api.put(`/sources/${source.id}`, {
    data: content,
    headers: { 'Content-Range': `bytes 0-${content.length - 1}/${content.length}` },
  })
  return postJson(account, '/transcriptions', { sourceId: source.id, ...fields })
}

/** Transcribes a seed clip. Its players are named, so the parts do not depend on detection. */
export async function createReadyTranscription(
  account: TestAccount,
  clip: ClipName,
  fields: Partial<TranscriptionFields> = {}
): Promise<Transcription> {
  const requestedInstruments = CLIP_INSTRUMENTS[clip]
  const { id } = await submitTranscription(account, getClipFile(clip), {
    title: clip,
    mode: requestedInstruments.length === 1 ? 'single' : 'multi',
    requestedInstruments,
    autoDetect: false,
    ...fields,
  })
  return waitUntilReady(account, `/transcriptions/${id}`)
}

export async function waitForStems(account: TestAccount, transcriptionId: string): Promise<void> {
  const getStemStatuses = async () => {
    const { parts } = await getJson<Transcription>(account, `/transcriptions/${transcriptionId}`)
    return parts.map((part) => part.stemStatus)
  }
  await expect.poll(getStemStatuses, POLL_OPTIONS).not.toContain('pending')
}

export function getCurrentRevision(
  account: TestAccount,
  transcriptionId: string
): Promise<Schemas['RevisionDocument']> {
  return getJson(account, `/transcriptions/${transcriptionId}/revisions/current`)
}

export async function downloadExport(
  account: TestAccount,
  request: Schemas['CreateExportRequest']
): Promise<Buffer> {
  const { id } = await postJson<Schemas['ExportResponse']>(account, '/exports', request)
  await waitUntilReady(account, `/exports/${id}`)
  return (await account.api.get(`/exports/${id}/file`)).body()
}

async function waitUntilReady<Body extends { status: string }>(
  account: TestAccount,
  path: string
): Promise<Body> {
  const getStatus = async () => (await getJson<Body>(account, path)).status
  await expect.poll(getStatus, POLL_OPTIONS).toMatch(/ready|failed/)
  const body = await getJson<Body>(account, path)
  expect<object>(body).toMatchObject({ status: 'ready', errorCode: null })
  return body
}
