import { useEditor, useScore } from '@scorelark/client-core/score'
import clsx from 'clsx'
import { SlidersHorizontal } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { EditorPanel } from '@/features/editor/components/EditorPanel'
import { OfflineBanner } from '@/layout/OfflineBanner'
import { usePageTitle } from '@/layout/usePageTitle'
import { useWakeLock } from '../hooks/useWakeLock'
import { PracticePanel } from './PracticePanel'
import { Stage } from './Stage'
import { TransportBar } from './TransportBar'
import { ViewControls } from './ViewControls'
import { ViewerNotices } from './ViewerNotices'
import { ViewerShortcuts } from './ViewerShortcuts'
import './Viewer.css'

function Controls() {
  const { t } = useTranslation('browser')
  const { isEditing } = useEditor()
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  useWakeLock()

  return (
    <>
      <aside className={clsx('viewer-panel', !isEditing && !isPanelOpen && 'viewer-wide-only')}>
        {isEditing ? <EditorPanel /> : <PracticePanel />}
      </aside>
      <TransportBar>
        <ViewerShortcuts />
        {!isEditing && (
          <IconButton
            className="viewer-narrow-only"
            icon={SlidersHorizontal}
            label={t('viewer.panel')}
            isSelected={isPanelOpen}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
          />
        )}
      </TransportBar>
    </>
  )
}

interface ViewerProps {
  title: string
  /** The link before the title. */
  homeLink: ReactNode
  /** The header's buttons, rendered once the score has loaded. */
  actions: ReactNode
  banners: ReactNode
}

/** The score with its player and editor. It fills the window, and needs a `ScoreProvider`. */
export function Viewer({ title, homeLink, actions, banners }: ViewerProps) {
  const { isLoaded, summary } = useScore()
  usePageTitle(title)

  return (
    <div className="viewer">
      <header className="viewer__top">
        <div className="viewer-header">
          <div className="viewer-header__title row">
            {homeLink}
            <div className="grow">
              <h1 className="truncated">{title}</h1>
              <p className="truncated">{summary}</p>
            </div>
          </div>
          {isLoaded && <ViewControls />}
          {isLoaded && <div className="viewer-header__actions row">{actions}</div>}
        </div>
        <OfflineBanner />
        {banners}
        {isLoaded && <ViewerNotices />}
      </header>
      <Stage />
      {isLoaded ? <Controls /> : <div className="viewer-panel viewer-wide-only" />}
    </div>
  )
}
