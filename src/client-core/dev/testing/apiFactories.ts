import type { Account, Instrument, Transcription } from '../../src/api/types'
import { MODES } from '../../src/features/transcriptions/utils/modes'

const TIMESTAMP = '2020-01-15T12:00:00Z'

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    id: 'user1',
    email: 'user1@example.com',
    createdAt: TIMESTAMP,
    plan: 'free',
    proUntil: null,
    entitlement: { active: false, productId: null, expiresAt: null, checkedAt: TIMESTAMP },
    usage: { usedSec: 0, limitSec: 7200, periodStart: TIMESTAMP, periodEnd: '2020-02-15T12:00:00' },
    browserUrl: 'https://scorelark.test/app/',
    ...fields,
  }
}

export function buildTranscription(fields: Partial<Transcription> = {}): Transcription {
  return {
    id: 'job1',
    sourceId: 'source1',
    sourceKind: 'upload',
    title: 'Greensleeves',
    mode: 'multi',
    requestedInstruments: [],
    autoDetect: true,
    difficulty: 'medium',
    tempoBpm: null,
    timeSignature: null,
    tuning: [],
    capo: 0,
    isDemo: false,
    status: 'queued',
    progress: 0,
    etaSec: null,
    errorCode: null,
    isRetryable: false,
    durationSec: 30,
    sourceDurationSec: 30,
    hasLowSampleRate: false,
    currentRevisionId: null,
    currentRevisionNumber: null,
    parts: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  }
}

export function buildInstrument(fields: Partial<Instrument> = {}): Instrument {
  return {
    code: 'piano',
    name: 'Piano',
    abbreviation: 'Pno.',
    family: 'keys',
    tabCapable: false,
    allowedModes: MODES.filter((mode) => mode !== 'rock'),
    lowestPitchMidi: 21,
    highestPitchMidi: 108,
    staffCount: 1,
    transpositionSemitones: 0,
    midiProgram: 0,
    tuning: [],
    fretCount: 0,
    tuningPresets: [],
    ...fields,
  }
}
