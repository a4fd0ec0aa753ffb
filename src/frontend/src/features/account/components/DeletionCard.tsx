import { useDeleteAccount, useIsOnline } from '@scorelark/client-core'
import { noop } from '@tanstack/react-query'
import { Trash2 } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { showToast } from '@/components/Toaster'

export function DeletionCard() {
  const { t } = useTranslation(['shared', 'browser'])
  const isOnline = useIsOnline()
  const deletion = useDeleteAccount()
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <section className="card stack">
      <div>
        <h2>{t('browser:account.data')}</h2>
        <p className="muted">{t('browser:account.dataHint')}</p>
      </div>
      <div>
        <Button
          variant="danger-secondary"
          icon={Trash2}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        >
          {t('account.delete')}
        </Button>
      </div>
      {isConfirming && (
        <ConfirmDialog
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.deleteConfirm')}
          isPending={deletion.isPending}
          error={deletion.error}
          onConfirm={() =>
            deletion.mutateAsync().then(() => showToast(t('browser:account.deleted')), noop)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </section>
  )
}
