import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'
import type { ScoreSession } from '../session/ScoreSession'
import type { ScoreState } from '../session/state'

export interface ScoreContextValue {
  session: ScoreSession
  loadError: unknown
  reload(): void
}

export const ScoreContext = createContext<ScoreContextValue | null>(null)

export function useScoreContext(): ScoreContextValue {
  const context = useContext(ScoreContext)
  if (!context) throw new Error('Score hooks must be called inside a ScoreProvider')
  return context
}

export function useScoreSession(): ScoreSession {
  return useScoreContext().session
}

/** Subscribes to a part of the session's state, which is compared shallowly. */
export function useScoreState<Value>(select: (state: ScoreState) => Value): Value {
  return useStore(useScoreSession().store, useShallow(select))
}
