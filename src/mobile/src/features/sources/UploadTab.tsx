import { formatFileSize } from '@scorelark/client-core'
import FileMusic from 'lucide-react-native/icons/file-music'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { StateView } from '../../components/StateView'
import { AudioFileCard } from './AudioFileCard'
import { SourceTabLayout, type SourceTabsProps } from './SourceTabLayout'
import type { Mp3Picker } from './useMp3Picker'

export function UploadTab({ tabs, picker }: { tabs: SourceTabsProps; picker: Mp3Picker }) {
  const { t } = useTranslation(['shared', 'mobile'])
  const { selection, problem } = picker
  const buttonProps = { icon: FolderOpen, isLoading: picker.isBusy, onPress: picker.pickFile }
  if (!selection) {
    return (
      <SourceTabLayout
        tabs={tabs}
        footer={<Button label={t('source.chooseFile')} {...buttonProps} />}
      >
        {problem && <Banner tone="danger" message={problem} />}
        <StateView
          icon={FileMusic}
          title={t('mobile:upload.title')}
          message={t('source.fileLimits')}
        />
      </SourceTabLayout>
    )
  }
  return (
    <SourceTabLayout tabs={tabs} selection={selection}>
      <AudioFileCard
        icon={FileMusic}
        title={selection.title}
        subtitle={`${t('sourceKinds.upload')} · ${formatFileSize(selection.source.sizeBytes)}`}
        path={selection.source.fileUri}
      />
      <Button variant="secondary" label={t('source.chooseAnotherFile')} {...buttonProps} />
    </SourceTabLayout>
  )
}
