import { noop, type QueryClient } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand'
import { queryKeys } from '../../../api/queryKeys'
import type { Transcription } from '../../../api/types'
import type { ResultCache } from '../../../cache/resultCache'
import type { Authorizer } from '../../../session/authorizer'
import { cacheTranscription, evictTranscription, refetchLists } from '../utils/transcriptionCache'
import type { StatusChannel } from './StatusChannel'

interface LiveStatusDependencies {
  apiUrl: string
  statusChannel: StatusChannel
  authorizer: Authorizer
  queryClient: QueryClient
  resultCache: ResultCache
}

/** Applies the changes that the server pushes to the query cache. */
export interface LiveStatus {
  store: StoreApi<{ isConnected: boolean }>
  /** Returns a function that disconnects. */
  start(): () => void
  reconnect(): void
}

export function createLiveStatus(dependencies: LiveStatusDependencies): LiveStatus {
  const { apiUrl, statusChannel, authorizer, queryClient } = dependencies
  const store = createStore(() => ({ isConnected: false }))
  let closeChannel: () => void = noop

  function onConnectionChange(isConnected: boolean) {
    store.setState({ isConnected })
    if (!isConnected) return
    // The server does not replay the changes that it made before the connection.
    refetchLists(queryClient)
    void queryClient.invalidateQueries({ queryKey: queryKeys.transcriptions })
  }

  function onUpdate(transcription: Transcription) {
    if (transcription.status === 'deleted') evictTranscription(dependencies, transcription.id)
    else cacheTranscription(queryClient, transcription)
  }

  function disconnect() {
    closeChannel()
    closeChannel = noop
    store.setState({ isConnected: false })
  }

  function reconnect() {
    disconnect()
    closeChannel = statusChannel.connect({ ...authorizer, apiUrl, onConnectionChange, onUpdate })
  }

  return {
    store,
    reconnect,
    start() {
      reconnect()
      return disconnect
    },
  }
}
