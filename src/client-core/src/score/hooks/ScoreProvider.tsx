import { useQuery } from '@tanstack/react-query'
import { useEffect, useId, useMemo, useState, type ReactNode } from 'react'
import { useClient } from '../../client/ClientProvider'
import type { Client } from '../../client/createClient'
import { createScoreApi } from '../api/scoreApi'
import type { LoadTrack } from '../player/TrackDriver'
import { ScoreSession } from '../session/ScoreSession'
import type { StoredValue } from '../session/StoredValue'
import type { ScoreSource } from '../types'
import { ScoreContext } from './useScoreSession'

interface SessionProps {
  source: ScoreSource
  loadTrack?: LoadTrack
  /** Keeps an offline copy and the unsaved edits on the device. */
  isPersisted?: boolean
}

interface ScoreProviderProps extends SessionProps {
  /** The transcription's current revision, if known. A change makes the score check for updates. */
  revisionNumber?: number | null
  children: ReactNode
}

function createStoredValue<Value>(
  { resultCache }: Client,
  transcriptionId: string,
  name: string
): StoredValue<Value> {
  return {
    read: () => resultCache.read(transcriptionId, name),
    write: (value) => resultCache.write(transcriptionId, name, value),
  }
}

function createSession(client: Client, { source, loadTrack, isPersisted }: SessionProps) {
  const isOwned = source.kind === 'owned'
  const options = { api: createScoreApi(client.api, source), isOwned, loadTrack }
  if (!isOwned || !isPersisted) return new ScoreSession(options)
  return new ScoreSession({
    ...options,
    offlineStorage: createStoredValue(client, source.transcriptionId, 'score'),
    editStorage: createStoredValue(client, source.transcriptionId, 'edits'),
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
    queryFn: () => session.loadScore().then(() => null),
    gcTime: 0,
  })
  const context = useMemo(
    () => ({ session, loadError: error, reload: () => void refetch() }),
    [session, error, refetch]
  )
  return <ScoreContext value={context}>{children}</ScoreContext>
}
