import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import { queryKeys } from '../../../api/queryKeys'
import type { ShareLink } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { buildShareLinkPath } from './getShareLink'

/** Creates the view link of a transcription, given by its id, or returns the existing one. */
export function useCreateShareLink(): Mutation<string, ShareLink> {
  const { api, queryClient } = useClient()
  return useMutation({
    mutationFn: async (id) => (await api.post<ShareLink>(buildShareLinkPath(id))).data,
    onSuccess: (shareLink, id) => queryClient.setQueryData(queryKeys.shareLink(id), shareLink),
  })
}
