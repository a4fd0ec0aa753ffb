import axios, { type AxiosAdapter, type AxiosInstance } from 'axios'
import type { Authorizer } from '../session/authorizer'
import { buildBearerHeaders } from '../session/credentials'
import { buildResponseError, HTTP_UNAUTHORIZED, throwNetworkError } from './ApiError'

export const APP_VERSION_HEADER = 'X-App-Version'

const REQUEST_TIMEOUT_MS = 60_000

export interface HttpSettings {
  /** The API's origin, without a trailing slash. */
  apiUrl: string
  appVersion: string
  /** Replaces the transport that axios chooses for the platform. */
  httpAdapter?: AxiosAdapter
}

function createInstance({ apiUrl, appVersion, httpAdapter }: HttpSettings) {
  return axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { [APP_VERSION_HEADER]: appVersion },
  })
}

async function throwApiError(error: unknown): Promise<never> {
  if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') throw error
  if (!error.response) throwNetworkError(error)
  const { status, data, config } = error.response
  throw buildResponseError(status, config.responseType === 'blob' ? await data.text() : data)
}

/** A client that sends no access token. Its requests reject with `ApiError`. */
export function createPublicApi(settings: HttpSettings): AxiosInstance {
  const api = createInstance(settings)
  api.interceptors.response.use(undefined, throwApiError)
  return api
}

/** A client that adds the bearer token and refreshes it once on a 401. */
export function createAuthorizedApi(
  settings: HttpSettings,
  publicApi: AxiosInstance,
  authorizer: Authorizer
): AxiosInstance {
  const api = createInstance(settings)

  api.interceptors.request.use(async (config) => {
    config.headers.set(buildBearerHeaders(await authorizer.getAccessToken()))
    return config
  })

  api.interceptors.response.use(undefined, async (error: unknown) => {
    if (axios.isAxiosError(error) && error.response?.status === HTTP_UNAUTHORIZED) {
      const { config } = error.response
      const [, rejectedToken] = String(config.headers.Authorization).split(' ')
      if (rejectedToken) {
        config.headers.set(buildBearerHeaders(await authorizer.renewAccessToken(rejectedToken)))
        return publicApi.request(config)
      }
    }
    return throwApiError(error)
  })

  return api
}
