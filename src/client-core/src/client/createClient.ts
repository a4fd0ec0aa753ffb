import { noop, onlineManager, type QueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'
import {
  APP_VERSION_HEADER,
  createAuthorizedApi,
  createPublicApi,
  type HttpSettings,
} from '../api/httpClient'
import { createQueryClient } from '../api/queryClient'
import type { KeyValueStorage } from '../cache/KeyValueStorage'
import { createResultCache, type ResultCache } from '../cache/resultCache'
import type { BillingService } from '../features/billing/BillingService'
import { startEntitlementSync } from '../features/billing/entitlementSync'
import { createLiveStatus, type LiveStatus } from '../features/transcriptions/live/liveStatus'
import type { StatusChannel } from '../features/transcriptions/live/StatusChannel'
import { cacheTranscription } from '../features/transcriptions/utils/transcriptionCache'
import { submitUpload } from '../features/uploads/submitUpload'
import type { UploadTransport } from '../features/uploads/types'
import { UploadQueue } from '../features/uploads/UploadQueue'
import { createAuthorizer, type SendAuthorized } from '../session/authorizer'
import type { Credentials } from '../session/credentials'
import { createSession, type Session } from '../session/session'
import { createSessionStore, type SessionStore } from '../session/sessionStore'

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void
}

/** Everything that differs between the phone and the browser. */
export interface ClientAdapters extends HttpSettings {
  credentials: Credentials
  /** For small values: the session, the songbook, the account and the upload queue. */
  storage: KeyValueStorage
  /** For opened results, which can have several megabytes. */
  resultStorage: KeyValueStorage
  network: NetworkMonitor
  uploadTransport: UploadTransport
  statusChannel: StatusChannel
  billing?: BillingService
}

export interface Client extends Pick<ClientAdapters, 'apiUrl' | 'credentials' | 'billing'> {
  api: AxiosInstance
  publicApi: AxiosInstance
  /** Authorizes a request that does not go through axios. */
  sendAuthorized: SendAuthorized
  queryClient: QueryClient
  resultCache: ResultCache
  session: Session
  uploads: UploadQueue
  liveStatus: LiveStatus
  /** Returns a function that unsubscribes. */
  onSignOut(listener: (userId: string) => void): () => void
  /** Restores the session and starts the background work. Returns a function that stops it. */
  start(): () => void
}

/** Calls `startTask` for each session, and the function that it returns when that session ends. */
function runDuringSessions(store: SessionStore, startTask: () => () => void) {
  let stopTask = store.getState().userId ? startTask() : noop
  const unsubscribe = store.subscribe(({ userId }) => {
    stopTask()
    stopTask = userId ? startTask() : noop
  })
  return () => {
    unsubscribe()
    stopTask()
  }
}

export function createClient(adapters: ClientAdapters): Client {
  const { apiUrl, appVersion, credentials, billing, uploadTransport: transport } = adapters
  const queryClient = createQueryClient()
  const store = createSessionStore()
  const getUserId = () => store.getState().userId
  const resultCache = createResultCache(adapters.resultStorage, getUserId)

  const publicApi = createPublicApi(adapters)
  const authorizer = createAuthorizer({
    publicApi,
    credentials,
    getUserId,
    onRefusal: expireSession,
  })
  const api = createAuthorizedApi(adapters, publicApi, authorizer)
  const sendAuthorized: SendAuthorized = (send) =>
    authorizer.sendAuthorized((headers) => send({ ...headers, [APP_VERSION_HEADER]: appVersion }))

  const uploads = new UploadQueue({
    storage: adapters.storage,
    removeFile: (fileUri) => transport.removeFile(fileUri),
    submit: (attempt) => submitUpload({ api, apiUrl, sendAuthorized, transport }, attempt),
    onSubmitted: (transcription) => cacheTranscription(queryClient, transcription),
  })
  const liveStatus = createLiveStatus({ ...adapters, authorizer, queryClient, resultCache })
  const session = createSession({
    ...adapters,
    store,
    queryClient,
    loadUserData: (userId) => uploads.load(userId),
  })

  async function expireSession() {
    if (getUserId()) await session.end({ isExpired: true })
  }

  function onSignOut(listener: (userId: string) => void) {
    return store.subscribe((state, previousState) => {
      if (previousState.userId && !state.userId) listener(previousState.userId)
    })
  }

  function start() {
    const stopFunctions = [
      adapters.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
      runDuringSessions(store, () => uploads.start()),
      runDuringSessions(store, liveStatus.start),
      runDuringSessions(store, () => startEntitlementSync({ api, billing, queryClient })),
    ]
    void session.restore()
    return () => stopFunctions.forEach((stop) => stop())
  }

  return {
    apiUrl,
    credentials,
    billing,
    api,
    publicApi,
    sendAuthorized,
    queryClient,
    resultCache,
    session,
    uploads,
    liveStatus,
    onSignOut,
    start,
  }
}
