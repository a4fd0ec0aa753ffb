import { noop } from '@tanstack/react-query'
import { io } from 'socket.io-client'
import type { StatusChannel } from './StatusChannel'

const MAX_RECONNECTION_DELAY_MS = 30_000
const REFUSAL_RETRY_DELAY_MS = 3000

export const socketStatusChannel: StatusChannel = {
  connect({ apiUrl, getAccessToken, renewAccessToken, onConnectionChange, onUpdate }) {
    let token: string | null = null
    let wasRefused = false
    let retryTimeout: ReturnType<typeof setTimeout> | undefined

    async function updateToken() {
      token = await (wasRefused ? renewAccessToken(token) : getAccessToken())
      wasRefused = false
    }

    const socket = io(apiUrl, {
      transports: ['websocket'],
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      async auth(authenticate) {
        await updateToken().catch(noop)
        authenticate({ token })
      },
    })
    socket.on('transcription', onUpdate)
    socket.on('connect', () => onConnectionChange(true))
    socket.on('disconnect', () => onConnectionChange(false))
    socket.on('connect_error', () => {
      // Socket.IO retries a lost connection by itself, but not one with a refused token.
      if (socket.active) return
      wasRefused = true
      retryTimeout = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS)
    })

    return () => {
      clearTimeout(retryTimeout)
      socket.disconnect()
    }
  },
}
