import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import type { Account, IssuedTokens, Schemas } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { buildBearerHeaders } from '../../../session/credentials'

/** Posts to a `path` that issues tokens, and begins a session with them. */
function useSessionRequest<Body>(path: string): Mutation<Body> {
  const { publicApi, credentials, session } = useClient()
  const { usesCookie } = credentials
  return useMutation({
    async mutationFn(body) {
      const { data: tokens } = await publicApi.post<IssuedTokens>(path, { ...body, usesCookie })
      const headers = buildBearerHeaders(tokens.accessToken)
      const { data: account } = await publicApi.get<Account>('/account', { headers })
      await session.begin(tokens, account)
    },
  })
}

export function useSignIn(): Mutation<Schemas['SignInRequest']> {
  return useSessionRequest('/auth/signin')
}

export function useSignUp(): Mutation<Schemas['SignUpRequest']> {
  return useSessionRequest('/auth/signup')
}

/** Sets the password with the token of a reset link, which also signs the user in. */
export function useResetPassword(): Mutation<Schemas['ResetPasswordRequest']> {
  return useSessionRequest('/auth/reset-password')
}
