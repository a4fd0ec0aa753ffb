import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import { useClient } from '../../../client/ClientProvider'

/** Mails a ready export, given by its id, to the account's address. */
export function useMailExport(): Mutation<string> {
  const { api } = useClient()
  return useMutation({
    async mutationFn(exportId) {
      await api.post(`/exports/${exportId}/mail`)
    },
  })
}
