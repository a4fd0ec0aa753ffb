import {
  createExport,
  useClient,
  useDebouncedValue,
  type Export,
  type ExportRequest,
} from '@scorelark/client-core'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'

const OPTION_CHANGE_DELAY_MS = 250

export interface ExportFile extends Export {
  content: Blob
}

/**
 * Has the server write the file once the options in `request` have settled, and downloads it.
 * `scoreVersion` identifies the score's content, so that an outdated file is not reused.
 */
export function useExportFile(
  request: ExportRequest,
  scoreVersion: string
): UseQueryResult<ExportFile> {
  const { api } = useClient()
  const isSettled = useDebouncedValue(request, OPTION_CHANGE_DELAY_MS) === request
  return useQuery({
    queryKey: ['exportFile', request, scoreVersion],
    async queryFn({ signal }) {
      const result = await createExport(api, request, signal)
      const { data } = await api.get<Blob>(`/exports/${result.id}/file`, {
        responseType: 'blob',
        signal,
      })
      return { ...result, content: data }
    },
    enabled: isSettled && request.partIds?.length !== 0,
    staleTime: Infinity,
    refetchOnReconnect: true,
    retry: false,
  })
}
