import { useScoreSession, useScoreState } from '@scorelark/client-core/score'
import { useEffect, useEffectEvent } from 'react'
import { ScorePage } from './ScorePage'

interface ScorePreviewProps {
  /** The parts to draw; empty draws all. */
  partIds: readonly string[]
  /** Called when the visible systems are drawn. */
  onRendered: () => void
  onError: () => void
}

/** The top of the notation, without controls. It fills its parent, and needs a `ScoreProvider`. */
export function ScorePreview({ partIds, onRendered, onError }: ScorePreviewProps) {
  const { store } = useScoreSession()
  const hiddenPartIds = useScoreState((state) =>
    state.editor.base.parts
      .map((part) => part.id)
      .filter((id) => partIds.length > 0 && !partIds.includes(id))
  )
  useEffect(() => store.setState({ hiddenPartIds, showsCursor: false }), [store, hiddenPartIds])

  const notifyRendered = useEffectEvent(onRendered)
  const notifyError = useEffectEvent(onError)
  // Only a change counts, because the status at mount is that of the previous preview.
  useEffect(
    () =>
      store.subscribe(({ notationStatus }, previous) => {
        if (notationStatus === previous.notationStatus) return
        if (notationStatus === 'rendered') notifyRendered()
        if (notationStatus === 'failed') notifyError()
      }),
    [store]
  )

  return <ScorePage />
}
