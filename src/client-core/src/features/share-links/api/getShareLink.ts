import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { Schemas, ShareLink } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'

export const buildShareLinkPath = (transcriptionId: string): string =>
  `/transcriptions/${transcriptionId}/share-link`

/** The data is null while the transcription is not shared. */
export function useShareLink(transcriptionId: string): UseQueryResult<ShareLink | null> {
  const { api } = useClient()
  return useQuery({
    queryKey: queryKeys.shareLink(transcriptionId),
    async queryFn() {
      const path = buildShareLinkPath(transcriptionId)
      return (await api.get<Schemas['SharingResponse']>(path)).data.shareLink
    },
  })
}
