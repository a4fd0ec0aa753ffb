import { getErrorMessage } from '@scorelark/client-core'
import { Banner } from './Banner'

export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null
}
