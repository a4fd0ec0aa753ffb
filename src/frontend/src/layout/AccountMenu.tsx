import { useAccount, useSignOut } from '@scorelark/client-core'
import { ChevronDown, LogOut, UserRound } from 'lucide-react'
import { Button } from 'react-aria-components'
import { useTranslation } from 'react-i18next'
import { ActionMenu } from '@/components/ActionMenu'
import { Badge } from '@/components/Badge'
import { routes } from '@/routes'

export function AccountMenu() {
  const { t } = useTranslation(['shared', 'browser'])
  const { data: account } = useAccount()
  const signOut = useSignOut()
  const actions = [
    { label: t('account.title'), icon: UserRound, href: routes.account },
    { label: t('auth.signOut'), icon: LogOut, onAction: () => signOut.mutate() },
  ]

  return (
    <ActionMenu actions={actions}>
      <Button className="button button--text button--compact" aria-label={t('browser:accountMenu')}>
        <UserRound size={18} />
        {account && (
          <>
            <span className="app-header__email truncated">{account.email}</span>
            <Badge tone="primary">{t(`account.plans.${account.plan}`)}</Badge>
          </>
        )}
        <ChevronDown size={16} />
      </Button>
    </ActionMenu>
  )
}
