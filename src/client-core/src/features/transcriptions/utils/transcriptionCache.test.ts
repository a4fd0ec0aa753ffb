import { noop, QueryClient, QueryObserver } from '@tanstack/react-query'
import { expect, test, vi } from 'vitest'
import { buildTranscription } from '../../../../dev/testing/apiFactories'
import { queryKeys } from '../../../api/queryKeys'
import { cacheTranscription, flattenPages } from './transcriptionCache'

const LIST_KEY = queryKeys.songbook('', 'all')
const JOB = buildTranscription({ status: 'processing', progress: 10 })
const EARLIER = '2019-01-01T00:00:00Z'
const LATER = '2021-01-01T00:00:00Z'

function createCache() {
  const queryClient = new QueryClient()
  queryClient.setQueryData(LIST_KEY, { pages: [{ items: [JOB] }], pageParams: [null] })
  return { queryClient, listItems: () => flattenPages(queryClient.getQueryData(LIST_KEY)) }
}

test('progress reaches the songbook without a refetch', () => {
  const { queryClient, listItems } = createCache()

  cacheTranscription(queryClient, { ...JOB, progress: 60 })

  expect(listItems()).toMatchObject([{ progress: 60 }])
  expect(queryClient.getQueryState(LIST_KEY)?.isInvalidated).toBe(false)
})

test('a new status makes the lists refetch', () => {
  const { queryClient } = createCache()

  cacheTranscription(queryClient, { ...JOB, status: 'ready' })

  expect(queryClient.getQueryState(LIST_KEY)?.isInvalidated).toBe(true)
})

test('a late response does not undo a newer event', () => {
  const { queryClient, listItems } = createCache()
  cacheTranscription(queryClient, { ...JOB, status: 'ready', updatedAt: LATER })

  cacheTranscription(queryClient, JOB)

  expect(listItems()).toMatchObject([{ status: 'ready' }])
})

test('a new transcription is listed first, and only once', () => {
  const { queryClient, listItems } = createCache()
  const newJob = buildTranscription({ id: 'job2', createdAt: LATER })

  cacheTranscription(queryClient, newJob)
  cacheTranscription(queryClient, newJob)

  expect(listItems().map((item) => item.id)).toEqual(['job2', 'job1'])
})

test('a transcription of a page that is not loaded stays out of the list', () => {
  const { queryClient, listItems } = createCache()

  cacheTranscription(queryClient, buildTranscription({ id: 'job0', createdAt: EARLIER }))

  expect(listItems()).toEqual([JOB])
})

test('a job that is created while the list first loads is not missed', async () => {
  const queryClient = new QueryClient()
  const queryFn = vi
    .fn()
    .mockResolvedValueOnce({ pages: [{ items: [] }] })
    .mockResolvedValue({ pages: [{ items: [JOB] }] })
  new QueryObserver(queryClient, { queryKey: LIST_KEY, queryFn }).subscribe(noop)

  cacheTranscription(queryClient, JOB)

  await expect.poll(() => flattenPages(queryClient.getQueryData(LIST_KEY))).toEqual([JOB])
})
