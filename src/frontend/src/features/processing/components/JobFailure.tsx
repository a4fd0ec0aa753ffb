import { useIsOnline, type Mutation, type ProcessingJob } from '@scorelark/client-core'
import { CircleAlert, RotateCw, Trash2 } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { StateView } from '@/components/StateView'

interface JobFailureProps {
  job: ProcessingJob
  retry: Mutation
  onDelete: () => void
}

export function JobFailure({ job, retry, onDelete }: JobFailureProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  return (
    <>
      <StateView
        icon={CircleAlert}
        tone="danger"
        title={t('processing.failedTitle')}
        message={job.failureMessage ?? ''}
      >
        {job.isRetryable && (
          <Button
            icon={RotateCw}
            isPending={retry.isPending}
            isDisabled={!isOnline}
            onPress={() => retry.mutate()}
          >
            {t('actions.retry')}
          </Button>
        )}
        <Button variant="danger-secondary" icon={Trash2} onPress={onDelete}>
          {t('actions.delete')}
        </Button>
      </StateView>
      <ErrorBanner error={retry.error} />
    </>
  )
}
