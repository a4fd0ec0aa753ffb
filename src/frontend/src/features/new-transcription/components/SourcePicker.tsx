import { Link2, Upload } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Tabs } from '@/components/Tabs'
import type { NewTranscription } from '../hooks/useNewTranscription'
import { FilePicker } from './FilePicker'
import { LinkPicker } from './LinkPicker'
import './SourcePicker.css'

export function SourcePicker({ draft }: { draft: NewTranscription }) {
  const { t } = useTranslation(['shared', 'browser'])
  return (
    <Tabs
      label={t('browser:source.heading')}
      value={draft.tab}
      onChange={draft.setTab}
      options={[
        {
          value: 'upload',
          label: t('source.upload'),
          icon: Upload,
          panel: <FilePicker choice={draft.fileChoice} isMissing={draft.isSourceMissing} />,
        },
        {
          value: 'link',
          label: t('source.link'),
          icon: Link2,
          panel: <LinkPicker form={draft.linkForm} isMissing={draft.isSourceMissing} />,
        },
      ]}
    />
  )
}
