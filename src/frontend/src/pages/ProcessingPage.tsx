import { getErrorCode, useProcessing } from '@scorelark/client-core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Redirect, useParams } from 'wouter'
import { Button } from '@/components/Button'
import { JobFailure } from '@/features/processing/components/JobFailure'
import { JobProgress } from '@/features/processing/components/JobProgress'
import { DeleteDialog } from '@/features/transcriptions/components/DeleteDialog'
import { AppLayout, SubpageHeading } from '@/layout/AppLayout'
import { routes } from '@/routes'
import { LoadFailurePage } from './LoadFailurePage'
import { LoadingPage } from './LoadingPage'

export default function ProcessingPage() {
  const { t } = useTranslation('browser')
  const { id } = useParams<{ id: string }>()
  const { job, error, reload, retry } = useProcessing(id)
  const [isDeleting, setIsDeleting] = useState(false)

  if (!job || getErrorCode(error) === 'NOT_FOUND') {
    return error ? <LoadFailurePage error={error} onRetry={reload} /> : <LoadingPage />
  }
  // An upload's id ends with the upload, so the address takes the job's id to survive a reload.
  if (job.transcriptionId && job.transcriptionId !== id) {
    return <Redirect to={routes.processing(job.transcriptionId)} replace />
  }
  if (job.stage === 'ready') return <Redirect to={routes.transcription(id)} replace />

  return (
    <AppLayout title={job.title} isNarrow>
      <SubpageHeading>{job.title}</SubpageHeading>
      <section className="card">
        {job.stage === 'failed' ? (
          <JobFailure job={job} retry={retry} onDelete={() => setIsDeleting(true)} />
        ) : (
          <JobProgress job={job} />
        )}
      </section>
      {job.stage !== 'failed' && (
        <Button variant="text" onPress={() => setIsDeleting(true)}>
          {t('processing.cancel')}
        </Button>
      )}
      {isDeleting && (
        <DeleteDialog entry={{ id, title: job.title }} onClose={() => setIsDeleting(false)} />
      )}
    </AppLayout>
  )
}
