import { noop, onlineManager } from '@tanstack/react-query'
import { nanoid } from 'nanoid/non-secure'
import { createStore } from 'zustand'
import { getErrorCode, isTransientError } from '../../api/ApiError'
import type { Transcription } from '../../api/types'
import type { KeyValueStorage } from '../../cache/KeyValueStorage'
import type { Upload, UploadAttempt, UploadRequest } from './types'
import { deleteUpload, loadUploads, saveUpload } from './uploadStorage'

const MIN_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 15_000
/** Consecutive failures after which a 5xx is shown. A network failure is retried without limit. */
const MAX_SERVER_FAILURE_COUNT = 3

interface UploadQueueDependencies {
  storage: KeyValueStorage
  submit(attempt: UploadAttempt): Promise<Transcription>
  removeFile(fileUri: string): Promise<void>
  onSubmitted(transcription: Transcription): void
}

/** Submits a user's uploads one at a time, independently of any screen. */
export class UploadQueue {
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }))

  private readonly dependencies: UploadQueueDependencies
  private userId = ''
  private isStarted = false
  private activeAttempt: { uploadId: string; controller: AbortController } | null = null
  private failureCount = 0
  private retryTimeout: ReturnType<typeof setTimeout> | undefined

  constructor(dependencies: UploadQueueDependencies) {
    this.dependencies = dependencies
  }

  async load(userId: string): Promise<void> {
    this.userId = userId
    this.store.setState({ uploads: await loadUploads(this.dependencies.storage, userId) })
  }

  /** Works through the queue whenever the device is online. Returns a function that stops it. */
  start(): () => void {
    this.isStarted = true
    const unsubscribe = onlineManager.subscribe(() => this.restartAttempt())
    this.restartAttempt()
    return () => {
      this.isStarted = false
      unsubscribe()
      this.abortAttempt()
    }
  }

  /** Stores `request` and returns the id of its upload. The queue then owns the source's file. */
  async enqueue({ source, settings }: UploadRequest): Promise<string> {
    const upload: Upload = {
      id: nanoid(),
      userId: this.userId,
      source,
      settings,
      createdAt: new Date().toISOString(),
      status: 'pending',
      sentBytes: 0,
      sourceId: null,
      transcriptionId: null,
      errorCode: null,
    }
    await saveUpload(this.dependencies.storage, upload)
    this.store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }))
    this.submitNext()
    return upload.id
  }

  /** Maps the id of an upload or a transcription to the transcription's, or to null if none exists yet. */
  resolveTranscriptionId(entryId: string): string | null {
    const upload = this.findUpload(entryId)
    return upload ? upload.transcriptionId : entryId
  }

  async retry(id: string): Promise<void> {
    await this.saveChanges(id, { status: 'pending', errorCode: null })
    this.submitNext()
  }

  async remove(id: string): Promise<void> {
    const upload = this.findUpload(id)
    if (!upload) return
    this.store.setState(({ uploads }) => ({ uploads: uploads.filter((other) => other !== upload) }))
    if (this.activeAttempt?.uploadId === id) this.restartAttempt()
    if (upload.status !== 'done') await this.deleteLocalData(upload)
  }

  async removeAll(): Promise<void> {
    const { uploads } = this.store.getState()
    this.store.setState({ uploads: [] })
    this.abortAttempt()
    await Promise.all(uploads.map((upload) => this.deleteLocalData(upload)))
  }

  private findUpload(id: string) {
    return this.store.getState().uploads.find((upload) => upload.id === id)
  }

  private abortAttempt() {
    clearTimeout(this.retryTimeout)
    this.activeAttempt?.controller.abort()
    this.activeAttempt = null
  }

  private restartAttempt() {
    this.abortAttempt()
    this.failureCount = 0
    this.submitNext()
  }

  private submitNext() {
    if (!this.isStarted || this.activeAttempt || !onlineManager.isOnline()) return
    const { uploads } = this.store.getState()
    const upload = uploads.find(({ status }) => status === 'pending' || status === 'paused')
    if (upload) void this.runAttempt(upload)
  }

  private async runAttempt(upload: Upload) {
    const controller = new AbortController()
    const { signal } = controller
    this.activeAttempt = { uploadId: upload.id, controller }
    try {
      const transcription = await this.dependencies.submit({
        upload,
        signal,
        saveSourceId: (sourceId) => this.saveChanges(upload.id, { sourceId }),
        reportProgress: (sentBytes) => {
          if (!signal.aborted) this.applyChanges(upload.id, { sentBytes, status: 'pending' })
        },
      })
      if (!signal.aborted) this.completeUpload(upload, transcription)
    } catch (error) {
      if (!signal.aborted) this.handleFailure(upload, error)
    }
  }

  private completeUpload(upload: Upload, transcription: Transcription) {
    this.dependencies.onSubmitted(transcription)
    this.applyChanges(upload.id, { status: 'done', transcriptionId: transcription.id })
    void this.deleteLocalData(upload)
    this.restartAttempt()
  }

  private handleFailure(upload: Upload, error: unknown) {
    const errorCode = getErrorCode(error)
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS)
    this.failureCount += 1
    const hasRetriesLeft =
      errorCode === 'NETWORK_ERROR' || this.failureCount < MAX_SERVER_FAILURE_COUNT
    if (isTransientError(error) && hasRetriesLeft) {
      this.abortAttempt()
      this.applyChanges(upload.id, { status: 'paused' })
      this.retryTimeout = setTimeout(() => this.submitNext(), delayMs)
    } else {
      void this.saveChanges(upload.id, { status: 'failed', errorCode })
      this.restartAttempt()
    }
  }

  private applyChanges(id: string, changes: Partial<Upload>) {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    }))
  }

  private async saveChanges(id: string, changes: Partial<Upload>) {
    this.applyChanges(id, changes)
    const upload = this.findUpload(id)
    // If the write fails, the older record still resumes correctly after a restart.
    if (upload) await saveUpload(this.dependencies.storage, upload).catch(noop)
  }

  private async deleteLocalData(upload: Upload) {
    const { storage, removeFile } = this.dependencies
    await deleteUpload(storage, upload).catch(noop)
    if (upload.source.kind !== 'videoLink') await removeFile(upload.source.fileUri).catch(noop)
  }
}
