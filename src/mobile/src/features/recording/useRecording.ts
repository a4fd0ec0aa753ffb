import { MAX_DURATION_SEC } from '@scorelark/client-core'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../services/ServicesContext'
import { useAppStateChange } from '../../services/useAppStateChange'
import { useKeepAwake } from '../../services/useKeepAwake'
import { createInputMeter, INITIAL_READING, type MeterReading } from './inputMeter'
import { useTakeActions } from './useTake'

/** The recorder captures a little more while it stops, and the take must stay within the limit. */
const STOP_LATENCY_SEC = 0.5

export interface Recording {
  status: 'idle' | 'recording' | 'saving'
  reading: MeterReading
  /** Why the last recording was not kept, in the user's words. */
  problem: string | null
  start(): void
  stop(): void
}

export function useRecording(): Recording {
  const { t } = useTranslation(['shared', 'mobile'])
  const { recorder } = useServices()
  const { saveTake } = useTakeActions()
  const [isRecording, setIsRecording] = useState(false)
  const [reading, setReading] = useState(INITIAL_READING)
  const { mutate: finishRecording, ...saving } = useMutation({
    async mutationFn(starting: Promise<void>) {
      await starting
      return saveTake(await recorder.stop())
    },
    onSettled: () => setReading(INITIAL_READING),
  })

  // The clean-up saves the take, so that leaving the screen ends a recording as Stop does.
  useEffect(() => {
    if (!isRecording) return
    const starting = recorder.start(createInputMeter(setReading))
    starting.catch(() => setIsRecording(false))
    return () => finishRecording(starting)
  }, [finishRecording, isRecording, recorder])

  if (isRecording && reading.elapsedSec >= MAX_DURATION_SEC - STOP_LATENCY_SEC)
    setIsRecording(false)
  useKeepAwake(isRecording)
  // Both systems cut off the microphone of an app in the background.
  useAppStateChange((state) => {
    if (state === 'background') setIsRecording(false)
  })

  function describeProblem() {
    if (saving.isError) return t('mobile:record.failed')
    return saving.data === 'tooShort' ? t('validation.audioTooShort') : null
  }

  const stoppedStatus = saving.isPending ? 'saving' : 'idle'
  return {
    status: isRecording ? 'recording' : stoppedStatus,
    reading,
    problem: isRecording ? null : describeProblem(),
    start: () => setIsRecording(true),
    stop: () => setIsRecording(false),
  }
}
