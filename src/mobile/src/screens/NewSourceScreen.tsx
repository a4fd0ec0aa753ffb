import { useVideoLinkForm } from '@scorelark/client-core'
import { useState } from 'react'
import { RecordTab } from '../features/recording/RecordTab'
import { LinkTab } from '../features/sources/LinkTab'
import type { SourceTab } from '../features/sources/SourceTabLayout'
import { UploadTab } from '../features/sources/UploadTab'
import { useMp3Picker } from '../features/sources/useMp3Picker'

export function NewSourceScreen() {
  const [tab, setTab] = useState<SourceTab>('record')
  // The picked file and the typed link live here, so that they survive a change of tab.
  const picker = useMp3Picker()
  const linkForm = useVideoLinkForm()
  const tabs = { value: tab, onChange: setTab }

  if (tab === 'upload') return <UploadTab tabs={tabs} picker={picker} />
  if (tab === 'link') return <LinkTab tabs={tabs} form={linkForm} />
  return <RecordTab tabs={tabs} />
}
