import { describePlan, describeUsage, type Account } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/Badge'
import { ProgressBar } from '@/components/ProgressBar'
import { ProOffer } from './ProOffer'

function Usage({ account }: { account: Account }) {
  const { t } = useTranslation(['shared', 'browser'])
  const usage = describeUsage(account)
  return (
    <>
      <div className="field">
        <div className="row">
          <span className="field__label grow">{t('account.usage')}</span>
          <span className="muted tabular">{usage.text}</span>
        </div>
        <ProgressBar
          label={t('account.usage')}
          percent={100 * usage.fraction}
          tone={usage.isLimitReached ? 'warning' : 'primary'}
        />
        <p className="muted">{usage.resetText}</p>
      </div>
      <hr />
      <p className="muted">{t('browser:pro.howToManage')}</p>
    </>
  )
}

export function PlanCard({ account }: { account: Account }) {
  const { t } = useTranslation(['shared', 'browser'])
  return (
    <section className="card stack">
      <div>
        <div className="row">
          <h2>{t('account.plan')}</h2>
          <Badge tone="primary">{t(`account.plans.${account.plan}`)}</Badge>
        </div>
        <p className="muted">{describePlan(account)}</p>
      </div>
      {account.plan === 'pro' ? (
        <Usage account={account} />
      ) : (
        <>
          <hr />
          <h3 className="field__label">{t('browser:pro.title')}</h3>
          <ProOffer />
        </>
      )}
    </section>
  )
}
