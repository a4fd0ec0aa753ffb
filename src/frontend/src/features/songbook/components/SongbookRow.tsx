import { formatClock, formatDate, type SongbookEntry } from '@scorelark/client-core'
import { Ellipsis, FileMusic, Mic, SquarePlay } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Link } from 'wouter'
import { ActionMenu } from '@/components/ActionMenu'
import { Badge } from '@/components/Badge'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { Spinner } from '@/components/Spinner'
import { useEntryActions } from '@/features/transcriptions/hooks/useEntryActions'
import { routes } from '@/routes'

const SOURCE_ICONS = { recording: Mic, upload: FileMusic, videoLink: SquarePlay }

function StatusBadge({ status, progress }: Pick<SongbookEntry, 'status' | 'progress'>) {
  const { t } = useTranslation(['shared', 'browser'])
  const label = t(`statuses.${status}`)
  if (status === 'ready') return <Badge tone="success">{label}</Badge>
  if (status === 'failed') return <Badge tone="danger">{label}</Badge>
  return (
    <Badge tone="info">
      <Spinner size={12} />
      {label} {progress > 0 && t('browser:percent', { value: Math.round(progress) })}
    </Badge>
  )
}

export function SongbookRow({ entry }: { entry: SongbookEntry }) {
  const { t } = useTranslation(['shared', 'browser'])
  const { actions, dialog } = useEntryActions(entry)
  const buildPath = entry.status === 'ready' ? routes.transcription : routes.processing

  return (
    <li className="songbook-row songbook-row--entry">
      <span
        role="img"
        aria-label={t(`sourceKinds.${entry.sourceKind}`)}
        className="songbook-row__icon"
      >
        <IconTile
          icon={SOURCE_ICONS[entry.sourceKind]}
          tone={entry.status === 'failed' ? 'danger' : 'primary'}
        />
      </span>

      <Link to={buildPath(entry.id)} className="songbook-row__link">
        {entry.title}
      </Link>
      <span className="songbook-row__details muted">
        <span className="truncated">{t(`modes.${entry.mode}.name`)}</span>
        <span className="tabular">{entry.durationSec ? formatClock(entry.durationSec) : null}</span>
        <span>{formatDate(entry.createdAt)}</span>
      </span>
      <span className="songbook-row__status row">
        <StatusBadge status={entry.status} progress={entry.progress} />
        {entry.isDemo && entry.status === 'ready' && (
          <Badge tone="neutral">{t('songbook.demo')}</Badge>
        )}
      </span>
      <ActionMenu actions={actions}>
        <IconButton
          icon={Ellipsis}
          label={t('browser:songbook.actionsFor', { title: entry.title })}
          className="songbook-row__menu"
        />
      </ActionMenu>
      {dialog}
    </li>
  )
}
