import { useIsOnline, useSignOut } from '@scorelark/client-core'
import { KeyRound, LogOut } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ChangePasswordDialog } from './ChangePasswordDialog'

export function SignInCard({ email }: { email: string }) {
  const { t } = useTranslation(['shared', 'browser'])
  const isOnline = useIsOnline()
  const signOut = useSignOut()
  const [isChangingPassword, setIsChangingPassword] = useState(false)

  return (
    <section className="card stack">
      <div>
        <h2>{t('browser:account.signIn')}</h2>
        <p className="muted">{email}</p>
      </div>
      <div className="row row--wrapping">
        <Button
          variant="outline"
          icon={KeyRound}
          isDisabled={!isOnline}
          onPress={() => setIsChangingPassword(true)}
        >
          {t('account.changePassword')}
        </Button>
        <Button
          variant="outline"
          icon={LogOut}
          isPending={signOut.isPending}
          onPress={() => signOut.mutate()}
        >
          {t('auth.signOut')}
        </Button>
      </div>
      {isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </section>
  )
}
