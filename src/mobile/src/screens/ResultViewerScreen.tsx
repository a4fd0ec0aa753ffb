import { getErrorCode, useTranscription, type Transcription } from '@scorelark/client-core'
import { ScoreProvider, useScoreState, type LoadTrack } from '@scorelark/client-core/score'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { Screen } from '../components/Screen'
import { StateView } from '../components/StateView'
import { EditorHeader } from '../features/editor/EditorHeader'
import { EditorPanel } from '../features/editor/EditorPanel'
import { ScoreHeader } from '../features/viewer/ScoreHeader'
import { ScoreLayout } from '../features/viewer/ScoreLayout'
import { ViewerHeader } from '../features/viewer/ViewerHeader'
import type { ScreenProps } from '../navigation/types'
import { useServices } from '../services/ServicesContext'
import { useDownloadFile } from '../services/useDownloadFile'

export function ResultViewerScreen({ route }: ScreenProps<'ResultViewer'>) {
  const { t } = useTranslation('score')
  const { transcriptionId } = route.params
  const { data: transcription, error } = useTranscription(transcriptionId)
  const { audioFiles } = useServices()
  const downloadFile = useDownloadFile()
  const loadTrack: LoadTrack = async ({ path, fileName }) =>
    audioFiles.load(await downloadFile(path, fileName))

  if (transcription?.status === 'deleted' || getErrorCode(error) === 'NOT_FOUND') {
    return (
      <Screen>
        <StateView
          icon={Trash}
          tone="warning"
          title={t('deletedTitle')}
          message={t('deletedMessage')}
        />
      </Screen>
    )
  }
  return (
    <ScoreProvider
      key={transcriptionId}
      source={{ kind: 'owned', transcriptionId }}
      revisionNumber={transcription?.currentRevisionNumber}
      loadTrack={loadTrack}
      isPersisted
    >
      <ResultViewer transcription={transcription} />
    </ScoreProvider>
  )
}

/** Edit is a mode of this screen, so that the page, the position and the loop stay as they are. */
function ResultViewer({ transcription }: { transcription: Transcription | undefined }) {
  const isEditing = useScoreState((state) => state.isEditing)
  if (!transcription) return <ScoreLayout header={<ScoreHeader />} />
  return isEditing ? (
    <ScoreLayout header={<EditorHeader title={transcription.title} />} panel={<EditorPanel />} />
  ) : (
    <ScoreLayout header={<ViewerHeader transcription={transcription} />} />
  )
}
