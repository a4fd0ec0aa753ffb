import type { Credentials } from '@scorelark/client-core'

const CSRF_COOKIE_PREFIX = 'scorelark_csrf='

function readCsrfToken() {
  const cookie = document.cookie.split('; ').find((entry) => entry.startsWith(CSRF_COOKIE_PREFIX))
  return cookie?.slice(CSRF_COOKIE_PREFIX.length)
}

/** Keeps the access token in memory. The refresh token is an HttpOnly cookie that no script can read. */
export function createCookieCredentials(): Credentials {
  let accessToken: string | null = null
  return {
    usesCookie: true,
    getAccessToken: async () => accessToken,
    async getRefreshHeaders() {
      const csrfToken = readCsrfToken()
      return csrfToken ? { 'X-CSRF-Token': csrfToken } : null
    },
    async save(tokens) {
      accessToken = tokens.accessToken
    },
    async clear() {
      accessToken = null
      // Offline the server cannot unset the refresh cookie, but it is useless without its CSRF token.
      document.cookie = `${CSRF_COOKIE_PREFIX}; path=/; max-age=0`
    },
  }
}
