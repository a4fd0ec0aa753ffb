import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import type { IssuedTokens, Schemas } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'

export function useChangePassword(): Mutation<Schemas['ChangePasswordRequest']> {
  const { api, credentials, liveStatus } = useClient()
  const { usesCookie } = credentials
  return useMutation({
    async mutationFn(body) {
      const { data } = await api.put<IssuedTokens>('/account/password', { ...body, usesCookie })
      // The server has revoked the old tokens, and with them the open socket's subscription.
      await credentials.save(data)
      liveStatus.reconnect()
    },
  })
}
