import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import type { Export } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { waitForExport } from './waitForExport'

/** Has the server render a MIDI export, given by its id, and resolves with the API path of the MP3. */
export function useRenderMidiPreview(): Mutation<string, string> {
  const { api } = useClient()
  return useMutation({
    async mutationFn(exportId) {
      const path = `/exports/${exportId}/preview`
      await waitForExport(api, (await api.post<Export>(path)).data, 'previewStatus')
      return path
    },
  })
}
