import { buildResponseError, HTTP_OK, throwNetworkError, useClient } from '@scorelark/client-core'
import { useCallback } from 'react'
import { USER_CACHE_DIRECTORY, type FilePath } from './files'
import { useServices } from './ServicesContext'

type DownloadFile = (apiPath: string, relativePath: string) => Promise<FilePath>

/** The function downloads `apiPath` into the user's cache, unless `relativePath` is already there. */
export function useDownloadFile(): DownloadFile {
  const { apiUrl, sendAuthorized } = useClient()
  const { files } = useServices()
  return useCallback(
    async (apiPath, relativePath) => {
      const path: FilePath = `${USER_CACHE_DIRECTORY}/${relativePath}`
      if (await files.exists(path)) return path
      const { status, body } = await sendAuthorized((headers) =>
        files.download({ url: apiUrl + apiPath, headers, path }).catch(throwNetworkError)
      )
      if (status !== HTTP_OK) throw buildResponseError(status, body)
      return path
    },
    [apiUrl, files, sendAuthorized]
  )
}
