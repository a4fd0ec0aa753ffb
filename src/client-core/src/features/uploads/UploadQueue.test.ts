import { onlineManager } from '@tanstack/react-query'
import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { buildTranscription } from '../../../dev/testing/apiFactories'
import {
  buildErrorReply,
  buildReply,
  type ReceivedRequest,
  type Reply,
} from '../../../dev/testing/ScriptedServer'
import { createSignedInDevice } from '../../../dev/testing/TestDevice'
import { CHUNK_SIZE_BYTES } from './submitUpload'
import type { UploadRequest } from './types'

const SIZE_BYTES = 2.5 * CHUNK_SIZE_BYTES
const FILE_URI = 'take.wav'
const PUT_CHUNK = 'PUT /sources/source1'
const CREATE_JOB = 'POST /transcriptions'
const REQUEST: UploadRequest = {
  source: { kind: 'recording', fileUri: FILE_URI, sizeBytes: SIZE_BYTES },
  settings: { title: 'Take', mode: 'multi' },
}

const FAULTS = ['none', 'lostRequest', 'lostResponse'] as const
const SECOND_CHUNK_LOST = ['none', 'none', 'lostRequest'] as const

const settleRequests = () => vi.advanceTimersByTimeAsync(0)
const runRetries = () => vi.advanceTimersByTimeAsync(600_000)

/** `faults` says what happens to each request in turn. */
async function createUploadScenario(faults: readonly (typeof FAULTS)[number][] = []) {
  const device = await createSignedInDevice()
  device.fileUris.add(FILE_URI)
  const remainingFaults = [...faults]
  const source = { id: 'source1', receivedBytes: 0, errorCode: null as string | null }
  const jobKeys = new Set<unknown>()

  function setFaultyHandler(route: string, handleRequest: (request: ReceivedRequest) => Reply) {
    device.server.setHandler(route, (request) => {
      const fault = remainingFaults.shift()
      const reply = fault === 'lostRequest' ? null : handleRequest(request)
      return fault === 'lostResponse' ? null : structuredClone(reply)
    })
  }

  setFaultyHandler('POST /sources', () =>
    buildReply(Object.assign(source, { receivedBytes: 0, errorCode: null }))
  )
  setFaultyHandler('GET /sources/source1', () => buildReply(source))
  setFaultyHandler(PUT_CHUNK, ({ body }) => {
    if (body.startByte !== source.receivedBytes) return buildErrorReply(409, 'UPLOAD_GAP')
    return buildReply(Object.assign(source, { receivedBytes: body.endByte }))
  })
  setFaultyHandler(CREATE_JOB, ({ body }) => {
    jobKeys.add(body.idempotencyKey ?? Symbol())
    return buildReply(buildTranscription())
  })

  async function enqueue(request = REQUEST) {
    await device.client.uploads.enqueue(request)
    await settleRequests()
  }

  return {
    device,
    source,
    jobKeys,
    enqueue,
    getUpload: () => device.client.uploads.store.getState().uploads[0],
    listChunkIndices: () =>
      device.server
        .listRequests(PUT_CHUNK)
        .map(({ body }) => Number(body.startByte) / CHUNK_SIZE_BYTES),
  }
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

test('a file is sent in consecutive ranges', async () => {
  const { device, enqueue } = await createUploadScenario()

  await enqueue()

  expect(
    device.server.listRequests(PUT_CHUNK).map(({ headers }) => headers['Content-Range'])
  ).toEqual([
    'bytes 0-1048575/2621440',
    'bytes 1048576-2097151/2621440',
    'bytes 2097152-2621439/2621440',
  ])
})

test('a finished upload leaves neither its file nor its record', async () => {
  const { device, enqueue, getUpload } = await createUploadScenario()
  await enqueue()

  await device.start()

  expect(device.fileUris.size).toBe(0)
  expect(getUpload()).toBeUndefined()
})

test('a video link becomes a job without any chunk', async () => {
  const { enqueue, getUpload, listChunkIndices } = await createUploadScenario()

  await enqueue({
    ...REQUEST,
    source: { kind: 'videoLink', videoUrl: 'youtu.be/x', trimStartSec: 60, trimEndSec: 180 },
  })

  expect(getUpload()).toMatchObject({ status: 'done', transcriptionId: 'job1' })
  expect(listChunkIndices()).toEqual([])
})

test('nothing is sent while offline', async () => {
  const { enqueue, getUpload } = await createUploadScenario(SECOND_CHUNK_LOST)
  await enqueue()

  onlineManager.setOnline(false)
  await runRetries()

  expect(getUpload()).toMatchObject({ status: 'paused', sentBytes: CHUNK_SIZE_BYTES })
})

test('a reconnection resumes at once from the acknowledged byte', async () => {
  const { enqueue, listChunkIndices } = await createUploadScenario(SECOND_CHUNK_LOST)
  await enqueue()
  onlineManager.setOnline(false)

  onlineManager.setOnline(true)
  await settleRequests()

  expect(listChunkIndices()).toEqual([0, 1, 1, 2])
})

test('a restart resumes from the acknowledged byte', async () => {
  const { device, enqueue, listChunkIndices } = await createUploadScenario(SECOND_CHUNK_LOST)
  await enqueue()

  await device.start()
  await settleRequests()

  expect(listChunkIndices()).toEqual([0, 1, 1, 2])
})

test('an upload that the server has expired starts over', async () => {
  const { source, enqueue, listChunkIndices } = await createUploadScenario(SECOND_CHUNK_LOST)
  await enqueue()

  source.errorCode = 'UPLOAD_EXPIRED'
  await runRetries()

  expect(listChunkIndices()).toEqual([0, 1, 0, 1, 2])
})

test.each([
  { userId: 'user1', expectedJobCount: 1 },
  { userId: 'user2', expectedJobCount: 0 },
])(
  'only its owner resumes an upload after a sign-out: $userId',
  async ({ userId, expectedJobCount }) => {
    const { device, enqueue, jobKeys } = await createUploadScenario(SECOND_CHUNK_LOST)
    await enqueue()
    await device.client.session.end()

    await device.signIn(userId)
    await runRetries()

    expect(jobKeys.size).toBe(expectedJobCount)
  }
)

test.each([
  [422, 'UNSUPPORTED_FORMAT'],
  [507, 'STORAGE_FULL'],
] as const)('status %i fails the upload with %s and keeps the file', async (status, errorCode) => {
  const { device, enqueue, getUpload } = await createUploadScenario()
  device.server.setHandler(PUT_CHUNK, () => buildErrorReply(status, errorCode))

  await enqueue()
  await runRetries()

  expect(getUpload()).toMatchObject({ status: 'failed', errorCode })
  expect(device.fileUris).toContain(FILE_URI)
})

test('retrying a refused job does not send the file again', async () => {
  const { device, enqueue, getUpload, listChunkIndices } = await createUploadScenario()
  device.server.setHandler(CREATE_JOB, () => buildErrorReply(403, 'USAGE_LIMIT_REACHED'))
  await enqueue()
  device.server.setHandler(CREATE_JOB, () => buildReply(buildTranscription()))

  await device.client.uploads.retry(getUpload().id)
  await settleRequests()

  expect(getUpload().status).toBe('done')
  expect(listChunkIndices()).toEqual([0, 1, 2])
})

test('an upload whose file is gone fails without blocking the next one', async () => {
  const { device, enqueue } = await createUploadScenario()

  await device.client.uploads.enqueue({
    ...REQUEST,
    source: { kind: 'upload', fileUri: 'gone.mp3', sizeBytes: 1 },
  })
  await enqueue()

  expect(device.client.uploads.store.getState().uploads).toMatchObject([
    { errorCode: 'FILE_MISSING' },
    { status: 'done' },
  ])
})

test('an upload that is removed during its last chunk creates no job', async () => {
  const { device, enqueue, getUpload, jobKeys } = await createUploadScenario()
  device.server.setHandler(PUT_CHUNK, async () => {
    await device.client.uploads.remove(getUpload().id)
    return buildReply({ id: 'source1', receivedBytes: SIZE_BYTES })
  })

  await enqueue()
  await runRetries()

  expect(jobKeys.size).toBe(0)
})

test('any series of lost messages and restarts ends in exactly one job', async () => {
  const faultSeries = fc.array(fc.constantFrom(...FAULTS), { maxLength: 30, size: 'max' })
  const restartDelays = fc.array(fc.nat({ max: 5000 }), { maxLength: 4 })

  await fc.assert(
    fc.asyncProperty(faultSeries, restartDelays, async (faults, restartDelaysMs) => {
      const { device, source, jobKeys, enqueue } = await createUploadScenario(faults)
      await enqueue()
      for (const delayMs of restartDelaysMs) {
        await vi.advanceTimersByTimeAsync(delayMs)
        await device.start()
      }
      await runRetries()
      device.stop()

      expect(source.receivedBytes).toBe(SIZE_BYTES)
      expect(jobKeys.size).toBe(1)
    })
  )
})
