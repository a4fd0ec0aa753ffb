import { AxiosError, type AxiosAdapter } from 'axios'
import type { ServerErrorCode } from '../../src/api/types'

export interface ReceivedRequest {
  /** The method and the path, such as `GET /account`. */
  route: string
  headers: Record<string, unknown>
  body: Record<string, unknown>
}

export interface Reply {
  status: number
  data: unknown
}

/** A handler that returns null simulates a lost connection. */
type Handler = (request: ReceivedRequest) => Reply | null | Promise<Reply | null>

export const buildReply = (data: unknown = {}): Reply => ({ status: 200, data })

export function buildErrorReply(status: number, code: ServerErrorCode): Reply {
  return { status, data: { code, message: code } }
}

/** Answers each route as a test has scripted it, and records the requests. */
export class ScriptedServer {
  private readonly requests: ReceivedRequest[] = []
  private readonly handlers = new Map<string, Handler>()

  setHandler(route: string, handler: Handler) {
    this.handlers.set(route, handler)
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route)
  }

  async handleRequest(request: ReceivedRequest) {
    this.requests.push(request)
    const handler = this.handlers.get(request.route)
    return handler ? handler(request) : buildErrorReply(404, 'NOT_FOUND')
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const reply = await this.handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      headers: config.headers.toJSON(),
      body: JSON.parse(config.data ?? '{}'),
    })
    if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    const response = { ...reply, statusText: '', headers: {}, config }
    if (config.validateStatus?.(reply.status)) return response
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response)
  }
}
