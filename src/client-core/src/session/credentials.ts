export interface Tokens {
  accessToken: string
  refreshToken: string
}

export type RequestHeaders = Record<string, string>

/** Keeps the tokens of a session: in the keychain on a phone, in a cookie in a browser. */
export interface Credentials {
  /** Whether the server must issue the refresh token as an HttpOnly cookie. */
  usesCookie: boolean
  getAccessToken(): Promise<string | null>
  /** The headers that authorize a refresh or a sign-out, or null without a refresh token. */
  getRefreshHeaders(): Promise<RequestHeaders | null>
  /** Keeps the current refresh token when `tokens` has none. */
  save(tokens: { accessToken: string; refreshToken?: string | null }): Promise<void>
  clear(): Promise<void>
}

export interface TokenStorage {
  load(): Promise<Tokens | null>
  save(tokens: Tokens): Promise<void>
  clear(): Promise<void>
}

export function buildBearerHeaders(token: string | null): RequestHeaders {
  return token ? { Authorization: `Bearer ${token}` } : {}
}

/** Credentials with both tokens in `storage`, which is read only once. */
export function createStoredCredentials(storage: TokenStorage): Credentials {
  let cachedTokens: Tokens | null | undefined

  async function loadTokens() {
    if (cachedTokens === undefined) cachedTokens = await storage.load()
    return cachedTokens
  }

  return {
    usesCookie: false,
    getAccessToken: async () => (await loadTokens())?.accessToken ?? null,
    async getRefreshHeaders() {
      const tokens = await loadTokens()
      return tokens && buildBearerHeaders(tokens.refreshToken)
    },
    async save(tokens) {
      const refreshToken = tokens.refreshToken ?? cachedTokens?.refreshToken
      if (!refreshToken) throw new Error('refreshToken is missing from the first saved tokens')
      cachedTokens = { accessToken: tokens.accessToken, refreshToken }
      await storage.save(cachedTokens)
    },
    async clear() {
      cachedTokens = null
      await storage.clear()
    },
  }
}
