import { buildRecordingTitle } from '@scorelark/client-core'
import MicOff from 'lucide-react-native/icons/mic-off'
import Settings from 'lucide-react-native/icons/settings'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { StateView } from '../../components/StateView'
import { useServices } from '../../services/ServicesContext'
import { SourceTabLayout, type SourceTabsProps } from '../sources/SourceTabLayout'
import { RecordButton, RecorderPanel } from './RecorderPanel'
import { TakeCard } from './TakeCard'
import { useMicrophoneAccess } from './useMicrophoneAccess'
import { useRecording } from './useRecording'
import { useTake } from './useTake'

export function RecordTab({ tabs }: { tabs: SourceTabsProps }) {
  const { t } = useTranslation('mobile')
  const { microphonePermission } = useServices()
  const { refusal, requestAccess } = useMicrophoneAccess()
  const recording = useRecording()
  const take = useTake()

  async function startRecording() {
    if (await requestAccess()) recording.start()
  }

  if (take) {
    return (
      <SourceTabLayout tabs={tabs} selection={{ source: take, title: buildRecordingTitle() }}>
        <TakeCard path={take.fileUri} />
      </SourceTabLayout>
    )
  }
  if (refusal) {
    const requestButton = <Button label={t('record.askAgain')} onPress={requestAccess} />
    return (
      <SourceTabLayout tabs={tabs} footer={refusal === 'denied' && requestButton}>
        <StateView
          icon={MicOff}
          tone="warning"
          title={t('record.permissionTitle')}
          message={t('record.permissionMessage')}
          action={{
            icon: Settings,
            label: t('record.openSettings'),
            onPress: microphonePermission.openSettings,
          }}
        />
      </SourceTabLayout>
    )
  }
  return (
    <SourceTabLayout
      tabs={{ ...tabs, isLocked: recording.status !== 'idle' }}
      footer={<RecordButton recording={recording} onStart={startRecording} />}
    >
      {recording.problem && <Banner tone="danger" message={recording.problem} />}
      <RecorderPanel recording={recording} />
    </SourceTabLayout>
  )
}
