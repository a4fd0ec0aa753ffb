import { useNavigation } from '@react-navigation/native'
import { getErrorMessage, useRerunTranscription } from '@scorelark/client-core'
import { useToast } from '../../components/Toast'
import { resetAboveSongbook } from '../../navigation/actions'

interface FullRerun {
  start(options?: { continuesToExport: boolean }): void
  isPending: boolean
}

/** Transcribes the whole source of a demo, and opens Processing for the new job. */
export function useFullRerun(transcriptionId: string): FullRerun {
  const navigation = useNavigation()
  const showToast = useToast()
  const { mutate, isPending } = useRerunTranscription()
  return {
    isPending,
    start(options) {
      if (isPending) return
      const openProcessing = ({ id }: { id: string }) =>
        navigation.dispatch(
          resetAboveSongbook({ name: 'Processing', params: { jobId: id, ...options } })
        )
      mutate(
        { id: transcriptionId },
        { onSuccess: openProcessing, onError: (error) => showToast(getErrorMessage(error)) }
      )
    },
  }
}
