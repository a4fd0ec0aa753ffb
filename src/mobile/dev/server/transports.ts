import type { StatusChannel } from '@scorelark/client-core'
import axios, { AxiosError, type AxiosAdapter } from 'axios'
import type { InMemoryServer } from './InMemoryServer'

export function createHttpAdapter(server: InMemoryServer): AxiosAdapter {
  return async (config) => {
    if (!server.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    const { status, body } = server.handleRequest({
      method: String(config.method).toUpperCase(),
      url: axios.getUri(config),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data && JSON.parse(config.data),
    })
    const response = { status, statusText: '', headers: {}, config, data: body }
    if (status >= 400) throw new AxiosError(`status=${status}`, undefined, config, null, response)
    return response
  }
}

export function createStatusChannel(server: InMemoryServer): StatusChannel {
  return {
    connect({ onConnectionChange, onUpdate }) {
      if (server.acceptsSockets) server.updateListeners.add(onUpdate)
      onConnectionChange(server.acceptsSockets)
      return () => server.updateListeners.delete(onUpdate)
    },
  }
}
