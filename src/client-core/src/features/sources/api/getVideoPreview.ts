import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { VideoPreview } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'

/** Looks up `videoUrl` as it was pasted, unless it is empty. The server recognizes each host's forms. */
export function useVideoPreview(videoUrl: string): UseQueryResult<VideoPreview> {
  const { api } = useClient()
  return useQuery({
    queryKey: queryKeys.videoPreview(videoUrl),
    queryFn: async ({ signal }) =>
      (await api.post<VideoPreview>('/sources/video-preview', { videoUrl }, { signal })).data,
    enabled: videoUrl !== '',
    staleTime: Infinity,
    retry: false,
  })
}
