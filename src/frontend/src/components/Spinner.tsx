import { LoaderCircle } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import './Spinner.css'

export function Spinner({ size }: { size: number }) {
  return <LoaderCircle className="spinner" size={size} />
}

/** Fills its parent while the content loads. */
export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation('browser')
  return (
    <div className="loading-state muted" role="status">
      <Spinner size={24} />
      {message ?? t('loading')}
    </div>
  )
}
