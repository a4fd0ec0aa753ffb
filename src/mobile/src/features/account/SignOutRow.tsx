import { useSignOut } from '@scorelark/client-core'
import LogOut from 'lucide-react-native/icons/log-out'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '../../components/Dialog'
import { ListRow } from '../../components/ListRow'

export function SignOutRow() {
  const { t } = useTranslation(['shared', 'mobile'])
  const signOut = useSignOut()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <ListRow icon={LogOut} title={t('auth.signOut')} onPress={() => setIsConfirming(true)} />
      <Dialog
        isVisible={isConfirming}
        title={t('mobile:account.signOutTitle')}
        message={t('mobile:account.signOutMessage')}
        confirmLabel={t('auth.signOut')}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
