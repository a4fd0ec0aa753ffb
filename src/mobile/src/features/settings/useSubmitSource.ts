import { useClient, type Mutation, type TranscriptionSettings } from '@scorelark/client-core'
import { useMutation } from '@tanstack/react-query'
import type { FilePath } from '../../services/files'
import { useServices } from '../../services/ServicesContext'
import { useTakeActions } from '../recording/useTake'
import type { SourceSelection } from '../sources/SourceSelection'

/** Adds `source` to the upload queue, and resolves with the upload's id. */
export function useSubmitSource(
  source: SourceSelection['source']
): Mutation<TranscriptionSettings, string> {
  const { uploads } = useClient()
  const { files } = useServices()
  const { discardTake } = useTakeActions()
  return useMutation({
    async mutationFn(settings) {
      if (source.kind === 'videoLink') return uploads.enqueue({ source, settings })
      // The queue gets a copy, so that a take is discarded only once the queue has stored it.
      const fileUri: FilePath = `documents/uploads/${Date.now()}`
      await files.copy(source.fileUri, fileUri)
      const uploadId = await uploads.enqueue({ source: { ...source, fileUri }, settings })
      if (source.kind === 'recording') await discardTake()
      return uploadId
    },
  })
}
