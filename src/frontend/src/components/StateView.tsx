import { getErrorMessage } from '@scorelark/client-core'
import { CircleAlert, RotateCw, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { IconTile } from './IconTile'
import type { Tone } from './types'
import './StateView.css'

interface StateViewProps {
  title: string
  message: string
  icon?: LucideIcon
  tone?: Tone
  illustration?: ReactNode
  /** The actions that lead out of this state. */
  children?: ReactNode
}

/** An empty or error state that fills its parent. */
export function StateView({ title, message, icon, tone, illustration, children }: StateViewProps) {
  return (
    <div className="state-view">
      {icon ? <IconTile icon={icon} tone={tone} size={56} /> : illustration}
      <h2>{title}</h2>
      <p className="muted">{message}</p>
      <div className="state-view__actions">{children}</div>
    </div>
  )
}

interface ErrorStateProps {
  title: string
  error: unknown
  onRetry: () => void
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation()
  return (
    <StateView icon={CircleAlert} tone="danger" title={title} message={getErrorMessage(error)}>
      <Button variant="secondary" icon={RotateCw} onPress={() => onRetry()}>
        {t('actions.tryAgain')}
      </Button>
    </StateView>
  )
}
