import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs'
import type { FilePath } from '../files'

export function resolvePath(path: FilePath): string {
  const rootDirectory = path.startsWith('cache/') ? CachesDirectoryPath : DocumentDirectoryPath
  return rootDirectory + path.slice(path.indexOf('/'))
}

export function buildFileUrl(path: FilePath): string {
  return `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`
}

export function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'))
}

export async function removePath(path: FilePath): Promise<void> {
  if (await exists(resolvePath(path))) await unlink(resolvePath(path))
}

/** Makes `path` writable and returns it resolved. iOS does not copy or move onto an existing file. */
export async function prepareTarget(path: FilePath): Promise<string> {
  await mkdir(getParentDirectory(resolvePath(path)), { NSURLIsExcludedFromBackupKey: true })
  await removePath(path)
  return resolvePath(path)
}

export async function moveToPath(absoluteSourcePath: string, targetPath: FilePath): Promise<void> {
  await moveFile(absoluteSourcePath, await prepareTarget(targetPath))
}

let temporaryFileCount = 0

/** Runs `task` with an unused absolute path, and then removes what is left at that path. */
export async function withTemporaryFile<Result>(
  task: (absolutePath: string) => Promise<Result>
): Promise<Result> {
  temporaryFileCount += 1
  const path: FilePath = `cache/temporary/${temporaryFileCount}`
  try {
    return await task(await prepareTarget(path))
  } finally {
    await removePath(path)
  }
}
