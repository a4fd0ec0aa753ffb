import {
  ScoreProvider,
  useScore,
  useScoreSession,
  useScoreState,
} from '@scorelark/client-core/score'
import { useEffect, useEffectEvent } from 'react'
import { ScorePage } from './ScorePage'

interface ScorePreviewProps {
  transcriptionId: string
  /** The parts to draw; empty draws all. */
  partIds: readonly string[]
  /** Called when the visible systems are drawn, and again after `partIds` changes. */
  onRendered: () => void
  onError?: () => void
}

/** The top of a score's notation, without controls. It fills its parent. */
export function ScorePreview({ transcriptionId, ...props }: ScorePreviewProps) {
  return (
    <ScoreProvider key={transcriptionId} source={{ kind: 'owned', transcriptionId }}>
      <PreviewPage {...props} />
    </ScoreProvider>
  )
}

function PreviewPage({ partIds, onRendered, onError }: Omit<ScorePreviewProps, 'transcriptionId'>) {
  const { store } = useScoreSession()
  const { error } = useScore()
  const notationStatus = useScoreState((state) => state.notationStatus)
  const hiddenPartIds = useScoreState((state) =>
    state.editor.base.parts
      .map((part) => part.id)
      .filter((id) => partIds.length > 0 && !partIds.includes(id))
  )
  useEffect(
    () => store.setState({ hiddenPartIds, showsCursor: false, notationStatus: 'pending' }),
    [store, hiddenPartIds]
  )

  const status = error ? 'failed' : notationStatus
  const reportStatus = useEffectEvent(() => {
    if (status === 'rendered') onRendered()
    if (status === 'failed') onError?.()
  })
  useEffect(() => reportStatus(), [status])

  return <ScorePage />
}
