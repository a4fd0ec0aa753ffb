import type { Account, Transcription } from '@scorelark/client-core'
import * as apiFactories from '@scorelark/client-core/dev/apiFactories'
import { createRandomId } from '../createRandomId'

let lastTimestampMs = 0

/** Strictly increasing, because clients discard an update whose `updatedAt` is not newer. */
export function createTimestamp(): string {
  lastTimestampMs = Math.max(lastTimestampMs + 1, Date.now())
  return new Date(lastTimestampMs).toISOString()
}

/** An account with a unique id, whose entitlement matches its plan. */
export function buildAccount(fields: Partial<Account> = {}): Account {
  const account = apiFactories.buildAccount({
    id: createRandomId(),
    email: 'musician@example.com',
    ...fields,
  })
  return { ...account, entitlement: { ...account.entitlement, active: account.plan === 'pro' } }
}

/** A ready transcription with a unique id. */
export function buildTranscription(fields: Partial<Transcription> = {}): Transcription {
  const createdAt = createTimestamp()
  return apiFactories.buildTranscription({
    id: createRandomId(),
    title: 'Ode to Joy',
    status: 'ready',
    progress: 100,
    currentRevisionId: createRandomId(),
    currentRevisionNumber: 1,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  })
}
