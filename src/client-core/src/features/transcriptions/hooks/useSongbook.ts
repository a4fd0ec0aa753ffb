import { useDebouncedValue } from '../../../utils/useDebouncedValue'
import { useUploads } from '../../uploads/useUploads'
import { useTranscriptionPages } from '../api/listTranscriptions'
import {
  buildUploadEntries,
  matchesFilter,
  type SongbookEntry,
  type SongbookFilter,
} from '../utils/songbookEntries'
import { flattenPages } from '../utils/transcriptionCache'

const SEARCH_DELAY_MS = 250

export interface Songbook {
  entries: SongbookEntry[]
  /** Whether there is nothing to show yet. */
  isLoading: boolean
  /** The failure of the latest request. `entries` may still hold cached data. */
  error: Error | null
  hasMore: boolean
  isLoadingMore: boolean
  refresh(): Promise<unknown>
  loadMore(): void
}

export function useSongbook(filter: SongbookFilter): Songbook {
  const search = filter.search.trim()
  const debouncedSearch = useDebouncedValue(search, SEARCH_DELAY_MS)
  const unfilteredQuery = useTranscriptionPages('', 'all')
  const query = useTranscriptionPages(debouncedSearch, filter.status)

  // Until the server has answered for this filter, and offline, the cached songbook is filtered.
  const isMatch = (entry: SongbookEntry) => matchesFilter(entry, filter)
  const isTyping = search !== debouncedSearch
  const cachedTranscriptions = flattenPages(unfilteredQuery.data)
  const entries = [
    ...buildUploadEntries(useUploads(), cachedTranscriptions).filter(isMatch),
    ...(query.data && !isTyping ? flattenPages(query.data) : cachedTranscriptions.filter(isMatch)),
  ]
  const isCacheComplete = unfilteredQuery.data !== undefined && !unfilteredQuery.hasNextPage
  const isKnownEmpty = entries.length === 0 && isCacheComplete

  return {
    entries,
    isLoading: entries.length === 0 && !isKnownEmpty && (isTyping || query.isPending),
    error: isKnownEmpty || isTyping ? null : query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    refresh: () => query.refetch(),
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage()
    },
  }
}
