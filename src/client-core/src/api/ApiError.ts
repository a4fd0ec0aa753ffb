import type { Schemas, ServerErrorCode } from './types'

export type ErrorCode = ServerErrorCode | 'NETWORK_ERROR' | 'FILE_MISSING'

export const HTTP_OK = 200
export const HTTP_UNAUTHORIZED = 401
const HTTP_SERVER_ERROR = 500

export class ApiError extends Error {
  readonly code: ErrorCode
  /** The HTTP status, or null when no response caused the error. */
  readonly status: number | null

  constructor(code: ErrorCode, message: string, status: number | null = null) {
    super(message)
    this.name = 'ApiError'
    this.code = code
    this.status = status
  }
}

function parseErrorBody(body: unknown): Partial<Schemas['ErrorResponse']> | null {
  try {
    return typeof body === 'string' ? JSON.parse(body) : (body as Schemas['ErrorResponse'])
  } catch {
    return null
  }
}

/** `body` is JSON text or its value. Any other body, such as a proxy's page, is a server error. */
export function buildResponseError(status: number, body: unknown): ApiError {
  const { code, message } = parseErrorBody(body) ?? {}
  return new ApiError(code ?? 'INTERNAL_ERROR', message ?? `Response has status=${status}`, status)
}

export function throwNetworkError(error: unknown): never {
  throw new ApiError('NETWORK_ERROR', String(error))
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'INTERNAL_ERROR'
}

/** Whether the same request may succeed later: the network or the server failed. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false
  return error.code === 'NETWORK_ERROR' || (error.status ?? 0) >= HTTP_SERVER_ERROR
}
