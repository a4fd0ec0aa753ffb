import { useEditor, useScore, useSelection } from '@scorelark/client-core/score'
import { X } from 'lucide-react'
import { lazy, Suspense } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { LoadingState } from '@/components/Spinner'
import { ErrorState } from '@/components/StateView'
import './Stage.css'

const ScoreSurface = lazy(() => import('./ScoreSurface'))

/** The pitch and timing of the clicked note. While editing, the note panel shows them. */
function NoteLabel() {
  const { t } = useTranslation('score')
  const { isEditing } = useEditor()
  const { label, clear } = useSelection()
  if (isEditing || !label) return null
  return (
    <div className="viewer-stage__note-label row">
      <p role="status">
        <strong>{label.title}</strong>
        <span className="muted tabular">{label.detail}</span>
      </p>
      <IconButton icon={X} label={t('selection.clear')} onPress={clear} />
    </div>
  )
}

export function Stage() {
  const { t } = useTranslation(['score', 'browser'])
  const { isLoaded, error, reload } = useScore()
  const loadingState = <LoadingState message={t('loading')} />

  return (
    <main className="viewer-stage">
      <Suspense fallback={isLoaded && loadingState}>
        <ScoreSurface />
      </Suspense>
      {isLoaded ? (
        <NoteLabel />
      ) : (
        <div className="viewer-stage__layer stack">
          {error ? (
            <ErrorState title={t('browser:viewer.loadFailed')} error={error} onRetry={reload} />
          ) : (
            loadingState
          )}
        </div>
      )}
    </main>
  )
}
