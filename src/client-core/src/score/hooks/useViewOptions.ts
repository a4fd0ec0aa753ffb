import { MAX_ZOOM, MIN_ZOOM } from '../session/ScoreSession'
import { selectRevision, type ScoreView } from '../session/state'
import { t } from '../text'
import { useScoreSession, useScoreState } from './useScoreSession'

const VIEWS: ScoreView[] = ['notation', 'tab', 'pianoRoll']
export const ZOOM_STEP = 0.2

export interface ViewOptions {
  view: ScoreView
  /** TAB is offered only where a part has it. */
  views: { value: ScoreView; label: string }[]
  setView(view: ScoreView): void
  zoom: number
  canZoomIn: boolean
  canZoomOut: boolean
  zoomIn(): void
  zoomOut(): void
  setZoom(zoom: number): void
  isNotationPending: boolean
  notationError: string | null
  retryNotation(): void
}

export function useViewOptions(): ViewOptions {
  const session = useScoreSession()
  const { view, zoom, hasTab, notationStatus } = useScoreState((state) => ({
    view: state.view,
    zoom: state.view === 'pianoRoll' ? state.rollZoom : state.notationZoom,
    hasTab: selectRevision(state).parts.some((part) => part.hasTab),
    notationStatus: state.notationStatus,
  }))
  const views = VIEWS.filter((value) => value !== 'tab' || hasTab)
  return {
    view: views.includes(view) ? view : 'notation',
    views: views.map((value) => ({ value, label: t(`views.${value}`) })),
    setView: (value) => session.store.setState({ view: value }),
    zoom,
    canZoomIn: zoom < MAX_ZOOM,
    canZoomOut: zoom > MIN_ZOOM,
    zoomIn: () => session.setZoom(zoom + ZOOM_STEP),
    zoomOut: () => session.setZoom(zoom - ZOOM_STEP),
    setZoom: (value) => session.setZoom(value),
    isNotationPending: notationStatus === 'pending',
    notationError: notationStatus === 'failed' ? t('views.notationFailed') : null,
    retryNotation: () => session.link.resend(),
  }
}
