import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import { queryKeys } from '../../../api/queryKeys'
import { useClient } from '../../../client/ClientProvider'
import { buildShareLinkPath } from './getShareLink'

/** Revokes the view link of a transcription, given by its id. */
export function useRevokeShareLink(): Mutation<string> {
  const { api, queryClient } = useClient()
  return useMutation({
    async mutationFn(id) {
      await api.delete(buildShareLinkPath(id))
      queryClient.setQueryData(queryKeys.shareLink(id), null)
    },
  })
}
