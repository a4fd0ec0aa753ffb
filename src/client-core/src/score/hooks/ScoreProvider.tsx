import { useQuery } from '@tanstack/react-query'
import { useEffect, useId, useMemo, useState, type ReactNode } from 'react'
import { useClient } from '../../client/ClientProvider'
import type { Client } from '../../client/createClient'
import { createScoreApi } from '../api/scoreApi'
import type { LoadTrack } from '../player/TrackDriver'
import type { OfflineStorage } from '../session/ScoreLoader'
import { ScoreSession } from '../session/ScoreSession'
import type { ScoreSource } from '../types'
import { ScoreContext } from './useScoreSession'

const OFFLINE_COPY_NAME = 'score'

interface SessionProps {
  source: ScoreSource
  loadTrack?: LoadTrack
  isOfflineCopyKept?: boolean
}

interface ScoreProviderProps extends SessionProps {
  /** The transcription's current revision, if known. A change makes the score check for updates. */
  revisionNumber?: number | null
  children: ReactNode
}

function createOfflineStorage({ resultCache }: Client, transcriptionId: string): OfflineStorage {
  return {
    read: () => resultCache.read(transcriptionId, OFFLINE_COPY_NAME),
    write: (copy) => resultCache.write(transcriptionId, OFFLINE_COPY_NAME, copy),
  }
}

function createSession(client: Client, { source, loadTrack, isOfflineCopyKept }: SessionProps) {
  const isOwned = source.kind === 'owned'
  return new ScoreSession({
    api: createScoreApi(client.api, source),
    isOwned,
    loadTrack,
    offlineStorage:
      isOwned && isOfflineCopyKept
        ? createOfflineStorage(client, source.transcriptionId)
        : undefined,
  })
}

/** Opens one score for the hooks below it. To open another, give the provider a new `key`. */
export function ScoreProvider({ revisionNumber, children, ...sessionProps }: ScoreProviderProps) {
  const client = useClient()
  const [session] = useState(() => createSession(client, sessionProps))
  useEffect(() => () => session.releaseTrack(), [session])

  // The session holds the data. The query adds retries, and a refresh on focus and on reconnect.
  const { error, refetch } = useQuery({
    queryKey: ['score', useId(), revisionNumber],
    queryFn: () => session.loader.refresh().then(() => null),
    gcTime: 0,
  })
  const context = useMemo(
    () => ({ session, loadError: error, reload: () => void refetch() }),
    [session, error, refetch]
  )
  return <ScoreContext value={context}>{children}</ScoreContext>
}
