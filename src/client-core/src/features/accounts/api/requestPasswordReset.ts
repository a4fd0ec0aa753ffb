import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import type { Schemas } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'

export function useRequestPasswordReset(): Mutation<Schemas['EmailRequest']> {
  const { publicApi } = useClient()
  return useMutation({
    async mutationFn(body) {
      await publicApi.post('/auth/forgot-password', body)
    },
  })
}
