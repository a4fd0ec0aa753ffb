import type { Schemas } from '@scorelark/client-core'
import { createRandomId } from '../createRandomId'

export const PERIOD_END = '2099-02-01T12:00:00Z'

let lastTimestampMs = 0

/** Strictly increasing, because clients discard an update whose `updatedAt` is not newer. */
export function createTimestamp(): string {
  lastTimestampMs = Math.max(lastTimestampMs + 1, Date.now())
  return new Date(lastTimestampMs).toISOString()
}

export function buildAccount(
  overrides: Partial<Schemas['AccountResponse']> = {}
): Schemas['AccountResponse'] {
  const createdAt = createTimestamp()
  const isPro = overrides.plan === 'pro'
  const proUntil = isPro ? PERIOD_END : null
  return {
    id: createRandomId(),
    email: 'musician@example.com',
    createdAt,
    plan: 'free',
    proUntil,
    entitlement: {
      active: isPro,
      productId: isPro ? 'scorelark_pro_yearly' : null,
      expiresAt: proUntil,
      checkedAt: createdAt,
    },
    usage: { usedSec: 0, limitSec: 7200, periodStart: createdAt, periodEnd: PERIOD_END },
    browserUrl: 'https://scorelark.test/app/',
    ...overrides,
  }
}

export function buildTranscription(
  overrides: Partial<Schemas['TranscriptionResponse']> = {}
): Schemas['TranscriptionResponse'] {
  const createdAt = createTimestamp()
  return {
    id: createRandomId(),
    sourceId: createRandomId(),
    sourceKind: 'upload',
    title: 'Ode to Joy',
    mode: 'multi',
    requestedInstruments: [],
    autoDetect: true,
    difficulty: 'medium',
    tempoBpm: null,
    timeSignature: null,
    tuning: [],
    capo: 0,
    isDemo: false,
    status: 'ready',
    progress: 100,
    etaSec: null,
    errorCode: null,
    isRetryable: false,
    durationSec: 95,
    sourceDurationSec: 95,
    hasLowSampleRate: false,
    currentRevisionId: createRandomId(),
    currentRevisionNumber: 1,
    parts: [],
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  }
}
