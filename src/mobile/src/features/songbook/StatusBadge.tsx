import { useIsOnline, type SongbookEntry } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../components/Badge'
import type { Tone } from '../../theme'

const STATUS_TONES: Record<SongbookEntry['status'], Tone> = {
  uploading: 'info',
  queued: 'warning',
  processing: 'info',
  ready: 'success',
  failed: 'danger',
  deleted: 'danger',
}

export function StatusBadge({ status, progress }: Pick<SongbookEntry, 'status' | 'progress'>) {
  const { t } = useTranslation(['shared', 'mobile'])
  const isOnline = useIsOnline()
  if (status === 'uploading' && !isOnline) {
    return <Badge tone="warning" label={t('mobile:processing.paused')} />
  }
  const name = t(`statuses.${status}`)
  const hasProgress = status === 'uploading' || status === 'processing'
  const progressLabel = t('mobile:processing.badge', {
    status: name,
    percent: Math.round(progress),
  })
  return <Badge tone={STATUS_TONES[status]} label={hasProgress ? progressLabel : name} />
}
