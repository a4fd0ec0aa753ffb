import {
  useScore,
  useScoreSession,
  useScoreState,
  useScoreViewConnection,
} from '@scorelark/client-core/score'
import { mountPianoRoll, mountScoreView } from '@scorelark/score-view'
import { useCallback } from 'react'

function PianoRoll() {
  const session = useScoreSession()
  const mount = useCallback(
    (element: HTMLDivElement) => mountPianoRoll(element, session),
    [session]
  )
  return <div ref={mount} className="viewer-stage__layer" />
}

export default function ScoreSurface() {
  const connection = useScoreViewConnection()
  const { isLoaded } = useScore()
  const isPianoRoll = useScoreState((state) => state.view === 'pianoRoll')
  const mount = useCallback(
    (element: HTMLDivElement) => mountScoreView(element, connection),
    [connection]
  )

  // The notation stays mounted under the piano roll, because it also hosts the player.
  return (
    <>
      <div ref={mount} className="viewer-stage__layer" inert={isPianoRoll} />
      {isLoaded && isPianoRoll && <PianoRoll />}
    </>
  )
}
