/**
 * A location in the app's sandbox. The system may empty `cache/`, but never `documents/`.
 * Paths are relative because iOS moves the sandbox when it updates the app.
 */
export type FilePath = `${'cache' | 'documents'}/${string}`

/** Holds the signed-in user's downloads and picked files, and is removed at sign-out. */
export const USER_CACHE_DIRECTORY = 'cache/user'

export interface DownloadRequest {
  url: string
  headers: Record<string, string>
  path: FilePath
}

export interface Files {
  exists(path: FilePath): Promise<boolean>
  getSizeBytes(path: FilePath): Promise<number>
  /** Creates the parent directories of `targetPath`, and replaces a file that is there. */
  copy(sourcePath: FilePath, targetPath: FilePath): Promise<void>
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  remove(path: FilePath): Promise<void>
  /** Writes `path` only from a complete 200 response. Rejects only if the transfer fails. */
  download(request: DownloadRequest): Promise<{ status: number; body: string }>
}
