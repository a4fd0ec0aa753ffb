import { noop, onlineManager } from '@tanstack/react-query'
import { onTestFinished } from 'vitest'
import { createClient, type Client, type ClientAdapters } from '../../src/client/createClient'
import type { StatusSubscription } from '../../src/features/transcriptions/live/StatusChannel'
import type { ChunkRequest } from '../../src/features/uploads/types'
import { createStoredCredentials } from '../../src/session/credentials'
import { buildAccount } from './apiFactories'
import { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage'
import { ScriptedServer } from './ScriptedServer'

/** A device whose storage outlives the clients that it starts. */
export class TestDevice {
  readonly server = new ScriptedServer()
  readonly storage = createMemoryStorage()
  readonly resultStorage = createMemoryStorage()
  readonly tokenStorage = createMemoryTokenStorage()
  readonly fileUris = new Set<string>()
  client!: Client
  statusSubscription: StatusSubscription | null = null
  stop: () => void = noop

  /** Replaces any running client, as a restart of the app does. */
  async start(adapters: Partial<ClientAdapters> = {}) {
    this.stop()
    this.client = createClient({ ...this.buildAdapters(), ...adapters })
    this.stop = this.client.start()
    await this.client.session.restore()
  }

  signIn(userId = 'user1') {
    const tokens = { accessToken: 'access1', refreshToken: 'refresh1' }
    return this.client.session.begin(tokens, buildAccount({ id: userId }))
  }

  getSessionState() {
    return this.client.session.store.getState()
  }

  private buildAdapters(): ClientAdapters {
    return {
      apiUrl: '',
      appVersion: '1.2.3',
      httpAdapter: this.server.httpAdapter,
      credentials: createStoredCredentials(this.tokenStorage),
      storage: this.storage,
      resultStorage: this.resultStorage,
      network: { subscribe: () => noop },
      uploadTransport: {
        sendChunk: (request) => this.sendChunk(request),
        hasFile: async (fileUri) => this.fileUris.has(fileUri),
        removeFile: async (fileUri) => void this.fileUris.delete(fileUri),
      },
      statusChannel: {
        connect: (subscription) => {
          this.statusSubscription = subscription
          return () => (this.statusSubscription = null)
        },
      },
    }
  }

  private async sendChunk({ url, headers, startByte, endByte }: ChunkRequest) {
    const body = { startByte, endByte }
    const reply = await this.server.handleRequest({ route: `PUT ${url}`, headers, body })
    if (!reply) throw new Error('The connection was lost')
    return { status: reply.status, body: JSON.stringify(reply.data) }
  }
}

export async function createSignedInDevice() {
  const device = new TestDevice()
  onlineManager.setOnline(true)
  onTestFinished(() => device.stop())
  await device.start()
  await device.signIn()
  return device
}
