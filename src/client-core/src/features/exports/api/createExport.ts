import { useMutation } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'
import type { Mutation } from '../../../api/Mutation'
import type { Export, ExportRequest } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { waitForExport } from './waitForExport'

/** Resolves once the export's file is ready. */
export async function createExport(
  api: AxiosInstance,
  request: ExportRequest,
  signal?: AbortSignal
): Promise<Export> {
  const { data } = await api.post<Export>('/exports', request, { signal })
  return waitForExport(api, data, 'status', signal)
}

export function useCreateExport(): Mutation<ExportRequest, Export> {
  const { api } = useClient()
  return useMutation({ mutationFn: (request) => createExport(api, request) })
}
