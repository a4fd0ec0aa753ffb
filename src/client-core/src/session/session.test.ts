import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { buildTranscription } from '../../dev/testing/apiFactories'
import { createSignedInDevice } from '../../dev/testing/TestDevice'
import { queryKeys } from '../api/queryKeys'

const TRANSCRIPTION = buildTranscription({ status: 'ready' })
const QUERY_KEY = queryKeys.transcription(TRANSCRIPTION.id)

const flushCacheWrites = () => vi.advanceTimersByTimeAsync(1000)

async function createDeviceWithCache() {
  const device = await createSignedInDevice()
  device.client.queryClient.setQueryData(QUERY_KEY, TRANSCRIPTION)
  await device.client.resultCache.write(TRANSCRIPTION.id, 'score', { number: 1 })
  await flushCacheWrites()
  return device
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

test('a restart restores the session', async () => {
  const device = await createSignedInDevice()

  await device.start()

  expect(device.getSessionState()).toMatchObject({ status: 'signedIn', userId: 'user1' })
})

test('tokens that an earlier installation left in the keychain sign nobody in', async () => {
  const device = await createSignedInDevice()
  for (const key of await device.storage.getAllKeys()) await device.storage.removeItem(key)

  await device.start()

  expect(device.getSessionState().status).toBe('signedOut')
})

test('cached transcriptions and results survive a restart', async () => {
  const device = await createDeviceWithCache()

  await device.start()

  expect(device.client.queryClient.getQueryData(QUERY_KEY)).toEqual(TRANSCRIPTION)
  expect(await device.client.resultCache.read(TRANSCRIPTION.id, 'score')).toEqual({ number: 1 })
})

test('a query whose refetch failed is restored with its data and without the error', async () => {
  const device = await createDeviceWithCache()
  const queryFn = () => Promise.reject(new Error('offline'))
  await device.client.queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn, staleTime: 0 })
  await flushCacheWrites()

  await device.start()

  expect(device.client.queryClient.getQueryState(QUERY_KEY)).toMatchObject({
    data: TRANSCRIPTION,
    error: null,
  })
})

test('a deleted transcription is not kept on the device', async () => {
  const device = await createDeviceWithCache()
  device.statusSubscription?.onUpdate({ ...TRANSCRIPTION, status: 'deleted' })
  await flushCacheWrites()

  await device.start()

  expect(device.client.queryClient.getQueryData(QUERY_KEY)).toBeUndefined()
  expect(await device.resultStorage.getAllKeys()).toEqual([])
})

test('a sign-out leaves nothing in storage, even with a cache write pending', async () => {
  const { client, storage, resultStorage, tokenStorage } = await createDeviceWithCache()
  client.queryClient.setQueryData(QUERY_KEY, { ...TRANSCRIPTION, title: 'First' })
  client.queryClient.setQueryData(QUERY_KEY, { ...TRANSCRIPTION, title: 'Second' })

  await client.session.end()
  await flushCacheWrites()

  expect([...(await storage.getAllKeys()), ...(await resultStorage.getAllKeys())]).toEqual([])
  expect(await tokenStorage.load()).toBeNull()
})

test('another user sees nothing of the previous cache', async () => {
  const device = await createDeviceWithCache()

  await device.signIn('user2')

  expect(device.client.queryClient.getQueryData(QUERY_KEY)).toBeUndefined()
  expect(await device.resultStorage.getAllKeys()).toEqual([])
})

test('a cache of another version is discarded', async () => {
  const device = await createSignedInDevice()
  await device.resultStorage.setItem('cache.v0.user1.job1.score', '{}')

  await device.start()

  expect(await device.resultStorage.getAllKeys()).toEqual([])
})

test('a truncated cache does not prevent the start', async () => {
  const device = await createDeviceWithCache()
  const [cacheKey] = (await device.storage.getAllKeys()).filter((key) => key.startsWith('cache.'))
  await device.storage.setItem(cacheKey, '{"clientState":')

  await device.start()

  expect(device.getSessionState().status).toBe('signedIn')
})

test('a sign-out disconnects the status channel', async () => {
  const device = await createSignedInDevice()
  expect(device.statusSubscription).not.toBeNull()

  await device.client.session.end()

  expect(device.statusSubscription).toBeNull()
})
