import { useDeleteAccount, useIsOnline } from '@scorelark/client-core'
import { useMutation } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '../../components/Dialog'
import { ListRow } from '../../components/ListRow'
import { useToast } from '../../components/Toast'
import { useTakeActions } from '../recording/useTake'

export function DeleteAccountRow() {
  const { t } = useTranslation(['shared', 'mobile'])
  const showToast = useToast()
  const isOnline = useIsOnline()
  const { mutateAsync: deleteAccount } = useDeleteAccount()
  const { discardTake } = useTakeActions()
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useMutation({
    async mutationFn() {
      await deleteAccount()
      await discardTake()
      showToast(t('mobile:account.deleted'))
    },
  })
  return (
    <>
      <ListRow
        isDestructive
        icon={Trash}
        title={t('account.delete')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
        confirmLabel={t('account.deleteConfirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
        onClosed={deletion.reset}
      />
    </>
  )
}
