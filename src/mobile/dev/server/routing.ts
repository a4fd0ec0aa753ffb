import type { Schemas } from '@scorelark/client-core'
import type { InMemoryServer, User } from './InMemoryServer'

export interface RouteContext<Body> {
  server: InMemoryServer
  /** The values of the path's `:` segments, in order. */
  pathValues: string[]
  query: URLSearchParams
  headers: Record<string, string>
  body: Body
  /** Throws a 401 unless the request has a valid access token. */
  getUser(): User
}

/** Handlers by method and path, such as `GET /transcriptions/:id`. Each returns the response body. */
export type Routes = Record<string, (context: RouteContext<never>) => unknown>

export class HttpError extends Error {
  readonly status: number
  readonly code: Schemas['ErrorCode']

  constructor(status: number, code: Schemas['ErrorCode']) {
    super(`status=${status} code=${code}`)
    this.status = status
    this.code = code
  }
}

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id)
  if (!item) throw new HttpError(404, 'NOT_FOUND')
  return item
}

export function matchRoute(routes: Routes, requestLine: string) {
  for (const [pattern, handler] of Object.entries(routes)) {
    const match = requestLine.match(`^${pattern.replace(/:\w+/g, '([^/]+)')}$`)
    if (match) return { handler, pathValues: match.slice(1) }
  }
  throw new HttpError(404, 'NOT_FOUND')
}

export function findTokenOwner(tokens: Map<string, User>, headers: Record<string, string>): User {
  const user = tokens.get(headers.Authorization?.replace('Bearer ', ''))
  if (!user) throw new HttpError(401, 'UNAUTHORIZED')
  return user
}
