import { useRevisionHistory } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/Badge'
import { ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { LoadingState } from '@/components/Spinner'
import { showToast } from '@/components/Toaster'

export function HistoryDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('score', { keyPrefix: 'history' })
  const { entries, isLoading, error, restore } = useRevisionHistory()

  function restoreRevision(number: number) {
    restore.mutate(number, {
      onSuccess() {
        showToast(t('restored', { number }))
        onClose()
      },
    })
  }

  return (
    <Dialog title={t('title')} onClose={onClose}>
      <p className="muted">{t('hint')}</p>
      {isLoading && <LoadingState />}
      <ErrorBanner error={restore.error ?? error} />
      <ul className="stack">
        {entries.map(({ number, title, detail, isCurrent }) => (
          <li key={number} className="row">
            <div className="grow">
              <p className="field__label">{title}</p>
              <p className="muted">{detail}</p>
            </div>
            {isCurrent ? (
              <Badge tone="success">{t('current')}</Badge>
            ) : (
              <Button
                variant="secondary"
                isCompact
                isPending={restore.isPending && restore.variables === number}
                onPress={() => restoreRevision(number)}
              >
                {t('restore')}
              </Button>
            )}
          </li>
        ))}
      </ul>
    </Dialog>
  )
}
