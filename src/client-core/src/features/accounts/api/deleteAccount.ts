import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import { useClient } from '../../../client/ClientProvider'

export function useDeleteAccount(): Mutation {
  const { api, uploads, session } = useClient()
  return useMutation({
    async mutationFn() {
      await api.delete('/account')
      await uploads.removeAll()
      await session.end()
    },
  })
}
