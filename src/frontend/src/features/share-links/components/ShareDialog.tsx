import { useCreateShareLink, useRevokeShareLink, useShareLink } from '@scorelark/client-core'
import { Copy, Link2, Link2Off } from 'lucide-react'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Dialog, DialogActions } from '@/components/Dialog'
import { TextField } from '@/components/TextField'
import { showToast } from '@/components/Toaster'
import type { TranscriptionDialogProps } from '@/features/transcriptions/types'

export function ShareDialog({ transcription: { id, isDemo }, onClose }: TranscriptionDialogProps) {
  const { t } = useTranslation()
  const { data: link, error, isPending } = useShareLink(id)
  const creation = useCreateShareLink()
  const revocation = useRevokeShareLink()
  const inputRef = useRef<HTMLInputElement>(null)
  const selectLink = () => inputRef.current?.select()

  async function copyLink(url: string) {
    try {
      await navigator.clipboard.writeText(url)
      showToast(t('share.copied'))
    } catch {
      // Without clipboard access, the selection lets the user copy by hand.
      selectLink()
    }
  }

  return (
    <Dialog title={t('share.title')} onClose={onClose}>
      <p className="muted">{t(isDemo ? 'share.demoDescription' : 'share.description')}</p>
      {link && (
        <TextField
          ref={inputRef}
          label={t('share.link')}
          icon={Link2}
          value={link.url}
          isReadOnly
          autoFocus
          onFocus={selectLink}
        />
      )}
      <ErrorBanner error={revocation.error ?? creation.error ?? error} />
      <DialogActions>
        {link ? (
          <>
            <Button
              variant="danger-secondary"
              icon={Link2Off}
              isPending={revocation.isPending}
              onPress={() =>
                revocation.mutate(id, { onSuccess: () => showToast(t('share.revoked')) })
              }
            >
              {t('share.revoke')}
            </Button>
            <Button icon={Copy} onPress={() => copyLink(link.url)}>
              {t('share.copy')}
            </Button>
          </>
        ) : (
          <Button
            icon={Link2}
            isPending={isPending || creation.isPending}
            onPress={() => creation.mutate(id)}
          >
            {t('share.create')}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  )
}
