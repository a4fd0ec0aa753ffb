import { useAccount } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Dialog, DialogActions } from '@/components/Dialog'
import { ProOffer } from '@/features/account/components/ProOffer'
import { useRerun } from '@/features/transcriptions/hooks/useRerun'
import type { TranscriptionDialogProps } from '@/features/transcriptions/types'

const PLAN_POLL_INTERVAL_MS = 3000

/** Leads to a score that can be exported: first the Pro plan, then a full re-run of the demo. */
export function FullVersionDialog({ transcription, onClose }: TranscriptionDialogProps) {
  const { t } = useTranslation(['shared', 'browser'])
  // The purchase happens on the phone while this dialog stays open.
  const { data: account } = useAccount({ refetchInterval: PLAN_POLL_INTERVAL_MS })
  const rerun = useRerun(transcription.id)

  if (account?.plan !== 'pro') {
    return (
      <Dialog title={t('browser:pro.title')} onClose={onClose}>
        <ProOffer />
      </Dialog>
    )
  }

  return (
    <Dialog title={t('browser:rerun.fullTitle')} onClose={onClose}>
      <p className="muted">{t('export.needsRerun')}</p>
      <ErrorBanner error={rerun.error} />
      <DialogActions>
        <Button isPending={rerun.isPending} onPress={() => rerun.start()}>
          {t('export.rerun')}
        </Button>
      </DialogActions>
    </Dialog>
  )
}
