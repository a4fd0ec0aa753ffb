import { useIsFocused } from '@react-navigation/native'
import { radii, useIsOnline, useProcessing } from '@scorelark/client-core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { ErrorBanner } from '../components/ErrorBanner'
import { ErrorState } from '../components/ErrorState'
import { IconButton } from '../components/IconButton'
import { OfflineBanner } from '../components/OfflineBanner'
import { Screen } from '../components/Screen'
import { Skeleton } from '../components/Skeleton'
import { StateView } from '../components/StateView'
import { JobProgress } from '../features/processing/JobProgress'
import { DeleteDialog } from '../features/transcriptions/DeleteDialog'
import type { ScreenProps } from '../navigation/types'

const DONE_STAGE_DURATION_MS = 700

export function ProcessingScreen({ navigation, route }: ScreenProps<'Processing'>) {
  const { jobId, continuesToExport } = route.params
  const { t } = useTranslation(['shared', 'mobile'])
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const { job, error, reload, retry } = useProcessing(jobId)
  const [isDeleting, setIsDeleting] = useState(false)
  const deleteAction = {
    icon: Trash,
    label: t('actions.delete'),
    onPress: () => setIsDeleting(true),
  }

  const readyId = job?.stage === 'ready' && isFocused && !isDeleting ? job.transcriptionId : null
  useEffect(() => {
    if (!readyId) return
    const timer = setTimeout(() => {
      navigation.replace('ResultViewer', { transcriptionId: readyId })
      if (continuesToExport) navigation.navigate('Export', { transcriptionId: readyId })
    }, DONE_STAGE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [continuesToExport, navigation, readyId])

  function renderContent() {
    if (!job)
      return error ? (
        <ErrorState error={error} onRetry={reload} />
      ) : (
        <Skeleton height={320} radius={radii.card} />
      )
    if (job.stage !== 'failed') return <JobProgress job={job} stage={job.stage} />
    return (
      <StateView
        icon={CircleAlert}
        tone="danger"
        title={t('processing.failedTitle')}
        message={job.failureMessage ?? undefined}
      />
    )
  }

  const failureActions = (
    <>
      <ErrorBanner error={retry.error} />
      {job?.isRetryable && (
        <Button
          icon={RotateCw}
          label={t('actions.retry')}
          isDisabled={!isOnline}
          isLoading={retry.isPending}
          onPress={retry.mutate}
        />
      )}
      <Button variant="dangerSecondary" {...deleteAction} />
    </>
  )
  const progressActions = (
    <>
      {job && isOnline && <ErrorBanner error={error} />}
      <Button
        variant="secondary"
        label={t('processing.backToSongbook')}
        onPress={navigation.popToTop}
      />
    </>
  )
  const hasFailed = job?.stage === 'failed'
  return (
    <Screen
      isScrollable
      title={job?.title}
      headerRight={job && !hasFailed && <IconButton {...deleteAction} />}
      banner={<OfflineBanner message={t('mobile:offline.processing')} />}
      footer={hasFailed ? failureActions : progressActions}
    >
      {renderContent()}
      {job && (
        <DeleteDialog
          entry={{ id: jobId, title: job.title }}
          isVisible={isDeleting}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  )
}
