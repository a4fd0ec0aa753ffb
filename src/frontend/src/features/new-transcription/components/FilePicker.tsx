import { formatClock, formatFileSize } from '@scorelark/client-core'
import { FileMusic, Upload } from 'lucide-react'
import { FileTrigger } from 'react-aria-components'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import type { FileChoice } from '../hooks/useFileChoice'

export function FilePicker({ choice, isMissing }: { choice: FileChoice; isMissing: boolean }) {
  const { t } = useTranslation(['shared', 'browser'])
  const { file, durationSec } = choice
  const problem = choice.problem ?? (isMissing ? t('browser:source.fileRequired') : null)
  const fileFacts = file && [durationSec && formatClock(durationSec), formatFileSize(file.size)]

  return (
    <div className="stack">
      <div className="file-picker" data-filled={file ? '' : undefined}>
        <IconTile
          icon={file ? FileMusic : Upload}
          tone={choice.problem ? 'danger' : 'primary'}
          size={56}
        />
        <div>
          <p className="file-picker__name">{file?.name ?? t('browser:source.drop')}</p>
          <p className="muted">
            {fileFacts?.filter(Boolean).join(' · ') ?? t('source.fileLimits')}
          </p>
        </div>
        <FileTrigger
          acceptedFileTypes={['.mp3', 'audio/mpeg']}
          onSelect={(files) => files?.[0] && choice.setFile(files[0])}
        >
          <Button variant="secondary">
            {t(file ? 'source.chooseAnotherFile' : 'source.chooseFile')}
          </Button>
        </FileTrigger>
      </div>
      {problem && <Banner tone="danger">{problem}</Banner>}
    </div>
  )
}
