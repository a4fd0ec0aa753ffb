import type { Schemas } from '@scorelark/client-core'
import { createRandomId } from '../createRandomId'
import { buildAccount, createTimestamp } from './factories'
import { accountRoutes } from './routes/accounts'
import { exportRoutes } from './routes/exports'
import { revisionRoutes } from './routes/revisions'
import { sourceRoutes } from './routes/sources'
import { transcriptionRoutes } from './routes/transcriptions'
import { findTokenOwner, HttpError, matchRoute, type Routes } from './routing'

type Transcription = Schemas['TranscriptionResponse']

const JOB_DURATION_MS = 20

export interface User {
  account: Schemas['AccountResponse']
  password: string
  sources: Schemas['SourceResponse'][]
  /** Newest first. */
  transcriptions: Transcription[]
  exports: Schemas['ExportResponse'][]
}

interface ServerRequest {
  method: string
  url: string
  headers: Record<string, string>
  body?: unknown
}

/** The API for screen tests: random tokens, canned scores, and jobs that advance on a timer. */
export class InMemoryServer {
  /** A test may replace a route. */
  readonly routes: Routes = {
    ...accountRoutes,
    ...sourceRoutes,
    ...transcriptionRoutes,
    ...revisionRoutes,
    ...exportRoutes,
  }
  readonly accessTokens = new Map<string, User>()
  readonly refreshTokens = new Map<string, User>()
  readonly shareLinks = new Map<string, Schemas['ShareLinkResponse']>()
  readonly updateListeners = new Set<(transcription: Transcription) => void>()
  users: User[] = []
  isReachable = true
  acceptsSockets = true
  /** While this is set, each job fails with it. */
  jobErrorCode: Schemas['ErrorCode'] | null = null

  addUser(password: string, account: Partial<Schemas['AccountResponse']>): User {
    const user = {
      account: buildAccount(account),
      password,
      sources: [],
      transcriptions: [],
      exports: [],
    }
    this.users.push(user)
    return user
  }

  issueTokens(user: User): { accessToken: string; refreshToken: string } {
    const tokens = { accessToken: createRandomId(), refreshToken: createRandomId() }
    this.accessTokens.set(tokens.accessToken, user)
    this.refreshTokens.set(tokens.refreshToken, user)
    return tokens
  }

  /** Returns a function that restores the route. */
  failRoute(pattern: string, status: number, code: Schemas['ErrorCode']): () => void {
    const handler = this.routes[pattern]
    this.routes[pattern] = () => {
      throw new HttpError(status, code)
    }
    return () => (this.routes[pattern] = handler)
  }

  updateTranscription(
    transcription: Transcription,
    changes: Partial<Transcription>
  ): Transcription {
    Object.assign(transcription, changes, { updatedAt: createTimestamp() })
    this.updateListeners.forEach((listener) => listener({ ...transcription }))
    return transcription
  }

  /** Jobs stay queued until this is called. It resolves once each is ready or has failed. */
  async runJobs(): Promise<void> {
    const transcriptions = this.users.flatMap((user) => user.transcriptions)
    for (const job of transcriptions.filter(({ status }) => status === 'queued')) {
      this.updateTranscription(job, { status: 'processing', progress: 50 })
      await new Promise<void>((resolve) => setTimeout(resolve, JOB_DURATION_MS))
      const { jobErrorCode: errorCode } = this
      const status = errorCode ? 'failed' : 'ready'
      this.updateTranscription(job, {
        status,
        errorCode,
        isRetryable: status === 'failed',
        etaSec: null,
      })
    }
  }

  /** Throws if the server is unreachable, as a transport does. */
  handleRequest({ method, url, headers, body }: ServerRequest): { status: number; body: string } {
    if (!this.isReachable) throw new Error(`Cannot reach url=${url}`)
    const { pathname, searchParams: query } = new URL(url)
    const getUser = () => findTokenOwner(this.accessTokens, headers)
    try {
      const { handler, pathValues } = matchRoute(this.routes, `${method} ${pathname}`)
      const result = handler({
        server: this,
        pathValues,
        query,
        headers,
        body: body as never,
        getUser,
      })
      return { status: 200, body: JSON.stringify(result ?? null) }
    } catch (error) {
      if (!(error instanceof HttpError)) throw error
      return {
        status: error.status,
        body: JSON.stringify({ code: error.code, message: error.message }),
      }
    }
  }
}
