import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { Schemas, Transcription } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'

/** The parts after all edits. `transcription.parts` holds those of the first revision. */
export function useCurrentParts({
  id,
  currentRevisionId,
}: Transcription): UseQueryResult<Schemas['Part'][]> {
  const { api } = useClient()
  return useQuery({
    queryKey: queryKeys.parts(currentRevisionId ?? id),
    async queryFn() {
      const path = `/transcriptions/${id}/revisions/current`
      return (await api.get<Schemas['RevisionDocument']>(path)).data.parts
    },
    staleTime: Infinity,
  })
}
