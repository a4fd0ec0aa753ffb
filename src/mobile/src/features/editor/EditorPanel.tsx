import { spacing } from '@scorelark/client-core'
import {
  useHasSelection,
  useScoreSession,
  useSelection,
  useViewOptions,
} from '@scorelark/client-core/score'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Music2 from 'lucide-react-native/icons/music-2'
import Plus from 'lucide-react-native/icons/plus'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import Trash from 'lucide-react-native/icons/trash'
import Type from 'lucide-react-native/icons/type'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { IconButton } from '../../components/IconButton'
import { NoteLabel } from '../viewer/NoteLabel'
import { ToolButton } from '../viewer/ToolButton'
import { ChordSheet } from './ChordSheet'
import { CorrectionsSheet } from './CorrectionsSheet'
import { NoteSheet } from './NoteSheet'
import { NudgePad } from './NudgePad'

export function EditorPanel() {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panel}>
      <SelectionBar />
      <NudgePad />
      <EditorTools />
    </ScrollView>
  )
}

function SelectionBar() {
  const { t } = useTranslation(['score', 'shared'])
  const selection = useSelection()
  const { view } = useViewOptions()
  const { uncertainCount } = selection
  const emptyLabel = {
    title: t('selection.empty'),
    detail: t(view === 'pianoRoll' ? 'selection.addHint' : 'selection.cursorHint'),
  }
  const nextAction = { label: t('shared:actions.next'), onPress: selection.selectNextUncertain }
  return (
    <>
      {selection.showsUncertain && (
        <Banner
          isFullWidth
          tone={uncertainCount > 0 ? 'warning' : 'success'}
          icon={ScanSearch}
          message={t('selection.uncertainCount', { count: uncertainCount })}
          action={uncertainCount > 0 ? nextAction : undefined}
        />
      )}
      {selection.isMultiSelecting && (
        <Banner
          isFullWidth
          message={t('selection.multipleHint')}
          action={{ label: t('shared:actions.done'), onPress: selection.toggleMultiSelecting }}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('selection.previous')}
          onPress={selection.selectPrevious}
        />
        <NoteLabel {...(selection.label ?? emptyLabel)} />
        <IconButton
          icon={ChevronRight}
          label={t('selection.next')}
          onPress={selection.selectNext}
        />
      </View>
    </>
  )
}

function EditorTools() {
  const { t } = useTranslation('score')
  const { noteActions } = useScoreSession()
  const [sheet, setSheet] = useState<'note' | 'chord' | 'corrections' | null>(null)
  const closeSheet = () => setSheet(null)
  const isSelectionEmpty = !useHasSelection()
  return (
    <View style={styles.row}>
      <ToolButton
        icon={Plus}
        label={t('notes.add')}
        caption={t('notes.addShort')}
        onPress={() => noteActions.addNote()}
      />
      <ToolButton
        icon={Trash}
        label={t('notes.delete')}
        caption={t('notes.deleteShort')}
        isDisabled={isSelectionEmpty}
        onPress={() => noteActions.remove()}
      />
      <ToolButton
        icon={Music2}
        label={t('notes.details')}
        caption={t('notes.detailsShort')}
        isDisabled={isSelectionEmpty}
        onPress={() => setSheet('note')}
      />
      <ToolButton
        icon={Type}
        label={t('chords.title')}
        caption={t('chords.short')}
        onPress={() => setSheet('chord')}
      />
      <CheckButton />
      <ToolButton
        icon={WandSparkles}
        label={t('corrections.title')}
        caption={t('corrections.short')}
        onPress={() => setSheet('corrections')}
      />
      <NoteSheet isVisible={sheet === 'note'} onClose={closeSheet} />
      <ChordSheet isVisible={sheet === 'chord'} onClose={closeSheet} />
      <CorrectionsSheet isVisible={sheet === 'corrections'} onClose={closeSheet} />
    </View>
  )
}

function CheckButton() {
  const { t } = useTranslation('score')
  const { showsUncertain, toggleUncertain } = useSelection()
  return (
    <ToolButton
      role="switch"
      icon={ScanSearch}
      label={t('selection.uncertain')}
      caption={t('selection.check')}
      isActive={showsUncertain}
      onPress={toggleUncertain}
    />
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-evenly' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
})
