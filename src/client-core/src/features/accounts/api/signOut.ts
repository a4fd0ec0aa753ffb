import { noop, useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import { useClient } from '../../../client/ClientProvider'

const REVOCATION_TIMEOUT_MS = 3000

/** Signs out on this device even when the server cannot be reached to revoke the tokens. */
export function useSignOut(): Mutation {
  const { publicApi, credentials, session } = useClient()
  return useMutation({
    async mutationFn() {
      const headers = (await credentials.getRefreshHeaders()) ?? {}
      await publicApi
        .post('/auth/signout', undefined, { headers, timeout: REVOCATION_TIMEOUT_MS })
        .catch(noop)
      await session.end()
    },
  })
}
