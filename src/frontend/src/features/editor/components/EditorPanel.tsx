import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Tabs } from '@/components/Tabs'
import { PracticePanel } from '@/features/viewer/components/PracticePanel'
import { ChordPanel } from './ChordPanel'
import { CorrectionsPanel } from './CorrectionsPanel'
import { NotePanel } from './NotePanel'
import './EditorPanel.css'

export function EditorPanel() {
  const { t } = useTranslation('browser', { keyPrefix: 'editor.tabs' })
  const [tab, setTab] = useState('notes')
  return (
    <Tabs
      label={t('label')}
      value={tab}
      onChange={setTab}
      options={[
        { value: 'notes', label: t('notes'), panel: <NotePanel /> },
        { value: 'chords', label: t('chords'), panel: <ChordPanel /> },
        { value: 'score', label: t('score'), panel: <CorrectionsPanel /> },
        { value: 'listen', label: t('listen'), panel: <PracticePanel /> },
      ]}
    />
  )
}
