import type { AxiosInstance } from 'axios'
import { shallow } from 'zustand/vanilla/shallow'
import { ApiError, getErrorCode, HTTP_UNAUTHORIZED } from '../api/ApiError'
import type { IssuedTokens } from '../api/types'
import { buildBearerHeaders, type Credentials, type RequestHeaders } from './credentials'

/** Calls `send` with the bearer header, and once more after a refresh if it resolves with a 401. */
export type SendAuthorized = <Response extends { status: number }>(
  send: (headers: RequestHeaders) => Promise<Response>
) => Promise<Response>

export interface Authorizer {
  /** Resolves with null when nobody is signed in. */
  getAccessToken(): Promise<string | null>
  /** Replaces a token that the server has rejected. Concurrent calls share one refresh. */
  renewAccessToken(rejectedToken: string | null): Promise<string>
  sendAuthorized: SendAuthorized
}

interface AuthorizerDependencies {
  publicApi: AxiosInstance
  credentials: Credentials
  getUserId(): string | null
  /** Called when the server refuses a refresh, but not when it cannot be reached. */
  onRefusal(): Promise<void>
}

export function createAuthorizer(dependencies: AuthorizerDependencies): Authorizer {
  const { publicApi, credentials, getUserId, onRefusal } = dependencies
  let pendingRefresh: Promise<string> | null = null

  /** Resolves with null when the refresh token is missing or refused. */
  async function requestTokens(): Promise<IssuedTokens | null> {
    const headers = await credentials.getRefreshHeaders()
    if (!headers) return null
    try {
      return (await publicApi.post<IssuedTokens>('/auth/refresh', undefined, { headers })).data
    } catch (error) {
      if (getErrorCode(error) !== 'UNAUTHORIZED') throw error
      // Another tab or a password change can replace the refresh token during the request.
      const currentHeaders = await credentials.getRefreshHeaders()
      return shallow(headers, currentHeaders) ? null : requestTokens()
    }
  }

  async function refreshAccessToken() {
    const userId = getUserId()
    const tokens = await requestTokens()
    if (userId !== null && userId !== getUserId()) {
      throw new ApiError('UNAUTHORIZED', `The session of userId=${userId} ended during the refresh`)
    }
    if (!tokens) {
      await onRefusal()
      throw new ApiError('UNAUTHORIZED', 'The refresh token is missing or was refused')
    }
    await credentials.save(tokens)
    return tokens.accessToken
  }

  async function renewAccessToken(rejectedToken: string | null) {
    const currentToken = await credentials.getAccessToken()
    if (currentToken && currentToken !== rejectedToken) return currentToken
    pendingRefresh ??= refreshAccessToken().finally(() => {
      pendingRefresh = null
    })
    return pendingRefresh
  }

  async function getAccessToken() {
    const token = await credentials.getAccessToken()
    if (token) return token
    // A browser loses the access token on each page load, but keeps the refresh cookie.
    return (await credentials.getRefreshHeaders()) && renewAccessToken(null)
  }

  const sendAuthorized: SendAuthorized = async (send) => {
    const token = await getAccessToken()
    const response = await send(buildBearerHeaders(token))
    if (response.status !== HTTP_UNAUTHORIZED || !token) return response
    return send(buildBearerHeaders(await renewAccessToken(token)))
  }

  return { getAccessToken, renewAccessToken, sendAuthorized }
}
