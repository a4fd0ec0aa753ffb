import { useRerunTranscription, type TranscriptionSettings } from '@scorelark/client-core'
import { useLocation } from 'wouter'
import { routes } from '@/routes'

interface Rerun {
  isPending: boolean
  error: Error | null
  start: (settings?: TranscriptionSettings) => void
}

/** Transcribes the source of transcription `id` again, and opens the new job. */
export function useRerun(id: string): Rerun {
  const [, navigate] = useLocation()
  const { mutate, isPending, error } = useRerunTranscription()
  return {
    isPending,
    error,
    start: (settings) =>
      mutate({ id, settings }, { onSuccess: (job) => navigate(routes.processing(job.id)) }),
  }
}
