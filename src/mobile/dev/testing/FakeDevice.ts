import type { Tokens } from '@scorelark/client-core'

export interface FakeFile {
  sizeBytes: number
  durationSec: number
}

/** The state of a phone that outlives the app's process. */
export class FakeDevice {
  readonly files = new Map<string, FakeFile>()
  readonly playingPaths = new Set<string>()
  readonly storage = new Map<string, string>()
  readonly resultStorage = new Map<string, string>()
  readonly storeAccount = new Map<string, string>()
  readonly showStorePrompt = jest.fn().mockResolvedValue('Buy')
  keychain: Tokens | null = null
  microphoneListener: ((samples: Int16Array) => void) | null = null
  private isOnline = true
  private readonly networkListeners = new Set<(isOnline: boolean) => void>()

  getFile(path: string): FakeFile {
    const file = this.files.get(path)
    if (!file) throw new Error(`No file at path=${path}`)
    return file
  }

  removePath(path: string): void {
    for (const filePath of this.files.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) this.files.delete(filePath)
    }
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline
    this.networkListeners.forEach((listener) => listener(isOnline))
  }

  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline)
    this.networkListeners.add(listener)
    return () => this.networkListeners.delete(listener)
  }
}
