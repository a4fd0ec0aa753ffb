import {
  getExportAccess,
  radii,
  useAccount,
  useIsOnline,
  useTranscription,
} from '@scorelark/client-core'
import { ScoreProvider } from '@scorelark/client-core/score'
import Lock from 'lucide-react-native/icons/lock'
import Music from 'lucide-react-native/icons/music'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { ErrorState } from '../components/ErrorState'
import { Skeleton } from '../components/Skeleton'
import { StateView } from '../components/StateView'
import { ExportForm } from '../features/export/ExportForm'
import { ExportLayout } from '../features/export/ExportLayout'
import { useFullRerun } from '../features/transcriptions/useFullRerun'
import type { ScreenProps } from '../navigation/types'

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>) {
  const { t } = useTranslation(['shared', 'mobile'])
  const isOnline = useIsOnline()
  const account = useAccount()
  const transcription = useTranscription(route.params.transcriptionId)
  const rerun = useFullRerun(route.params.transcriptionId)

  if (!account.data || !transcription.data) {
    const { error, refetch } = account.data ? transcription : account
    return (
      <ExportLayout>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton height={240} radius={radii.card} />
        )}
      </ExportLayout>
    )
  }

  const { title } = transcription.data
  const access = getExportAccess(account.data, transcription.data)
  if (access === 'needsPro') {
    const upgradeButton = (
      <Button label={t('mobile:account.upgrade')} onPress={() => navigation.navigate('Paywall')} />
    )
    return (
      <ExportLayout subtitle={title} footer={upgradeButton}>
        <StateView
          icon={Lock}
          title={t('mobile:export.needsProTitle')}
          message={t('mobile:export.needsPro')}
        />
      </ExportLayout>
    )
  }
  if (access === 'needsRerun') {
    const rerunButton = (
      <Button
        label={t('export.rerun')}
        isDisabled={!isOnline}
        isLoading={rerun.isPending}
        onPress={() => rerun.start({ continuesToExport: true })}
      />
    )
    return (
      <ExportLayout subtitle={title} footer={rerunButton}>
        <StateView
          icon={Music}
          title={t('mobile:export.needsRerunTitle')}
          message={t('export.needsRerun')}
        />
      </ExportLayout>
    )
  }
  return (
    <ScoreProvider source={{ kind: 'owned', transcriptionId: transcription.data.id }}>
      <ExportForm transcription={transcription.data} />
    </ScoreProvider>
  )
}
