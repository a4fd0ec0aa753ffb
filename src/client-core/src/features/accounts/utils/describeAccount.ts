import { t } from 'i18next'
import type { Account } from '../../../api/types'
import { formatDay, SECONDS_PER_MINUTE } from '../../../utils/format'
import { MIN_DURATION_SEC } from '../../sources/utils/audioRules'

export interface UsageDescription {
  text: string
  /** From 0 to 1. */
  fraction: number
  /** When the period ends; at the limit, also that it is reached. */
  resetText: string
  isLimitReached: boolean
}

/** One line on what the account's plan includes. */
export function describePlan({ plan, proUntil }: Account): string {
  if (plan === 'free') return t('account.freeDescription')
  return proUntil
    ? t('account.proUntil', { date: formatDay(proUntil) })
    : t('account.proDescription')
}

export function describeUsage({ usage }: Pick<Account, 'usage'>): UsageDescription {
  const { limitSec, periodEnd } = usage
  const isLimitReached = limitSec - usage.usedSec < MIN_DURATION_SEC
  const usedSec = isLimitReached ? limitSec : usage.usedSec
  const date = formatDay(periodEnd)
  return {
    text: t('account.usageText', {
      used: Math.floor(usedSec / SECONDS_PER_MINUTE),
      limit: Math.floor(limitSec / SECONDS_PER_MINUTE),
    }),
    fraction: usedSec / limitSec,
    resetText: t(isLimitReached ? 'account.limitReached' : 'account.usageReset', { date }),
    isLimitReached,
  }
}
