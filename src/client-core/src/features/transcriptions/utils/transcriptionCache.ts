import { noop, type InfiniteData, type QueryClient } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { Transcription, TranscriptionPage } from '../../../api/types'
import type { ResultCache } from '../../../cache/resultCache'

export type TranscriptionPages = InfiniteData<TranscriptionPage>

const EVERY_LIST = { queryKey: queryKeys.songbooks }

export function flattenPages(data: TranscriptionPages | undefined): Transcription[] {
  return data?.pages.flatMap((page) => page.items) ?? []
}

export function findCachedTranscription(
  queryClient: QueryClient,
  id: string
): Transcription | undefined {
  return (
    queryClient.getQueryData<Transcription>(queryKeys.transcription(id)) ??
    queryClient
      .getQueriesData<TranscriptionPages>(EVERY_LIST)
      .flatMap(([, data]) => flattenPages(data))
      .find((transcription) => transcription.id === id)
  )
}

/** Returns `received`, unless a newer socket event has overtaken its response. */
export function selectNewest(queryClient: QueryClient, received: Transcription): Transcription {
  const cached = queryClient.getQueryData<Transcription>(queryKeys.transcription(received.id))
  return cached && Date.parse(cached.updatedAt) > Date.parse(received.updatedAt) ? cached : received
}

export function refetchLists(queryClient: QueryClient): void {
  // An invalidation alone would accept the outdated response to a list's first request.
  void queryClient.cancelQueries({ ...EVERY_LIST, predicate: ({ state }) => !state.data })
  void queryClient.invalidateQueries(EVERY_LIST)
}

function updateLists(
  queryClient: QueryClient,
  update: (items: Transcription[]) => Transcription[]
) {
  queryClient.setQueriesData<TranscriptionPages>(EVERY_LIST, (data) => {
    if (!data) return undefined
    return { ...data, pages: data.pages.map((page) => ({ ...page, items: update(page.items) })) }
  })
}

function prependToSongbook(queryClient: QueryClient, transcription: Transcription) {
  queryClient.setQueryData<TranscriptionPages>(queryKeys.songbook('', 'all'), (data) => {
    if (!data) return undefined
    const [{ items, nextCursor }, ...laterPages] = data.pages
    const isNewest = items.every(
      (item) => Date.parse(item.createdAt) <= Date.parse(transcription.createdAt)
    )
    return isNewest
      ? { ...data, pages: [{ items: [transcription, ...items], nextCursor }, ...laterPages] }
      : data
  })
}

/** Shows a new or changed transcription everywhere, without waiting for a refetch. */
export function cacheTranscription(queryClient: QueryClient, received: Transcription): void {
  const { id } = received
  const previous = findCachedTranscription(queryClient, id)
  const current = selectNewest(queryClient, received)
  queryClient.setQueryData(queryKeys.transcription(id), current)
  updateLists(queryClient, (items) => items.map((item) => (item.id === id ? current : item)))
  if (!previous) prependToSongbook(queryClient, current)

  // The status and the title decide which filtered lists contain it. The status affects the usage.
  if (previous?.status !== current.status || previous.title !== current.title) {
    refetchLists(queryClient)
    void queryClient.invalidateQueries({ queryKey: queryKeys.account })
  }
}

export function evictTranscription(
  { queryClient, resultCache }: { queryClient: QueryClient; resultCache: ResultCache },
  id: string
): void {
  // Removing the query instead would make a screen that is still open request it again.
  queryClient.setQueryData<Transcription>(
    queryKeys.transcription(id),
    (transcription) => transcription && { ...transcription, status: 'deleted' }
  )
  updateLists(queryClient, (items) => items.filter((item) => item.id !== id))
  refetchLists(queryClient)
  resultCache.remove(id).catch(noop)
}
