import { useSearchParams } from 'wouter'
import { routes } from '@/routes'

const RETURN_PARAMETER = 'next'

/** Builds a link to `path` that leads back to `returnPath` after the sign-in. */
export function addReturnPath(path: string, returnPath: string): string {
  if (returnPath === routes.songbook) return path
  return `${path}?${new URLSearchParams({ [RETURN_PARAMETER]: returnPath })}`
}

/** The page of this app to open after the sign-in. */
export function useReturnPath(): string {
  const [searchParams] = useSearchParams()
  const returnPath = searchParams.get(RETURN_PARAMETER)
  return returnPath?.startsWith('/') ? returnPath : routes.songbook
}
