import { formatSummary } from '../labels'
import type { ScoreViewConnection } from '../protocol'
import { selectRevision } from '../session/state'
import type { Revision } from '../types'
import { useScoreContext, useScoreSession, useScoreState } from './useScoreSession'

export interface LoadedScore {
  /** Hooks other than this one and `useScoreViewConnection` need a loaded score. */
  isLoaded: boolean
  /** Why the score could not be opened. A failed refresh of an open score is not an error. */
  error: unknown
  reload(): void
  /** The saved revision, without any open edits. */
  revision: Revision
  summary: string
}

export function useScore(): LoadedScore {
  const { loadError, reload } = useScoreContext()
  const isLoaded = useScoreState((state) => state.isLoaded)
  const revision = useScoreState((state) => state.editor.base)
  const summary = useScoreState((state) =>
    state.isLoaded ? formatSummary(selectRevision(state)) : ''
  )
  return { isLoaded, error: isLoaded ? null : loadError, reload, revision, summary }
}

export function useScoreViewConnection(): ScoreViewConnection {
  return useScoreSession()
}
