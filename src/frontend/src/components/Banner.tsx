import { getErrorMessage } from '@scorelark/client-core'
import clsx from 'clsx'
import { CircleAlert, CircleCheck, Info, TriangleAlert, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button } from './Button'
import './Banner.css'

const ICONS = { info: Info, warning: TriangleAlert, danger: CircleAlert, success: CircleCheck }

interface BannerProps {
  tone: keyof typeof ICONS
  title?: string
  icon?: LucideIcon
  action?: { label: string; onPress: () => void }
  /** Whether the banner spans the window, under a header. */
  isFullWidth?: boolean
  children?: ReactNode
}

export function Banner({
  tone,
  title,
  icon: Icon = ICONS[tone],
  action,
  isFullWidth,
  children,
}: BannerProps) {
  return (
    <div
      className={clsx('banner', isFullWidth && 'banner--full-width')}
      data-tone={tone}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon size={18} />
      <p className="banner__text">
        {title && <strong>{title} </strong>}
        {children}
      </p>
      {action && (
        <Button variant="outline" isCompact onPress={action.onPress}>
          {action.label}
        </Button>
      )}
    </div>
  )
}

/** Shows `error` in the user's words, or nothing when there is no error. */
export function ErrorBanner({ error }: { error: unknown }) {
  if (!error) return null
  return <Banner tone="danger">{getErrorMessage(error)}</Banner>
}
