import { MAX_LYRIC_LENGTH, useNoteActions, useSelection } from '@scorelark/client-core/score'
import {
  ArrowLeftToLine,
  ArrowRightToLine,
  ChevronDown,
  ChevronLeft,
  ChevronRight,
  ChevronsDown,
  ChevronsUp,
  ChevronUp,
  CirclePlus,
  CopyCheck,
  LayersPlus,
  Minus,
  Plus,
  SquareDashed,
  Trash2,
} from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { CommandButton } from '@/features/shortcuts/components/CommandButton'
import { ChoiceMenus } from '@/features/viewer/components/ChoiceMenu'
import { PanelRow, PanelSection } from '@/features/viewer/components/PanelSection'
import { useEditorCommands } from '../hooks/useEditorCommands'
import { useNoteCommands } from '../hooks/useNoteCommands'
import { DraftField } from './DraftField'
import { UncertainNotes } from './UncertainNotes'

function SelectionSummary() {
  const { t } = useTranslation('score')
  const { label } = useSelection()
  const { previousNote, nextNote } = useEditorCommands()
  return (
    <div className="selection-summary" data-tone={label ? 'primary' : 'neutral'}>
      <CommandButton command={previousNote} icon={ChevronLeft} />
      <p className="grow tabular" role="status">
        <strong>{label?.title ?? t('selection.empty')}</strong>
        {label?.detail ?? t('selection.cursorHint')}
      </p>
      <CommandButton command={nextNote} icon={ChevronRight} />
    </div>
  )
}

function NoteButtons() {
  const { t } = useTranslation(['score', 'browser'])
  const commands = useNoteCommands()
  const { addNote } = useEditorCommands()
  return (
    <>
      <PanelRow label={t('notes.pitch')}>
        <CommandButton variant="outline" command={commands.octaveDown} icon={ChevronsDown} />
        <CommandButton variant="outline" command={commands.lower} icon={ChevronDown} />
        <CommandButton variant="outline" command={commands.raise} icon={ChevronUp} />
        <CommandButton variant="outline" command={commands.octaveUp} icon={ChevronsUp} />
      </PanelRow>
      <PanelRow label={t('notes.start')}>
        <CommandButton variant="outline" command={commands.earlier} icon={ArrowLeftToLine} />
        <CommandButton variant="outline" command={commands.later} icon={ArrowRightToLine} />
      </PanelRow>
      <PanelRow label={t('notes.duration')}>
        <CommandButton variant="outline" command={commands.shorter} icon={Minus} />
        <CommandButton variant="outline" command={commands.longer} icon={Plus} />
      </PanelRow>
      <PanelRow label={t('browser:editor.addOrDelete')}>
        <CommandButton variant="outline" command={addNote} icon={CirclePlus} />
        <CommandButton variant="outline" command={commands.addToChord} icon={LayersPlus} />
        <CommandButton variant="outline" command={commands.delete} icon={Trash2} />
      </PanelRow>
    </>
  )
}

export function NotePanel() {
  const { t } = useTranslation(['score', 'browser'])
  const selection = useSelection()
  const { choices, lyric, setLyric } = useNoteActions()
  const hasSelection = selection.notes.length > 0

  return (
    <>
      <PanelSection>
        <SelectionSummary />
        <NoteButtons />
        <PanelRow label={t('browser:editor.selection')}>
          <IconButton
            variant="outline"
            icon={CopyCheck}
            label={t('selection.multiple')}
            isSelected={selection.isMultiSelecting}
            onPress={selection.toggleMultiSelecting}
          />
          <IconButton
            variant="outline"
            icon={SquareDashed}
            label={t('selection.measure')}
            isDisabled={!hasSelection}
            onPress={selection.selectMeasure}
          />
        </PanelRow>
      </PanelSection>
      {hasSelection && (
        <PanelSection title={t('notes.details')}>
          <ChoiceMenus choices={choices} />
          <DraftField
            label={t('notes.lyric')}
            hint={t('notes.lyricHint')}
            maxLength={MAX_LYRIC_LENGTH}
            value={lyric}
            onCommit={setLyric}
            onAdvance={selection.selectNext}
          />
        </PanelSection>
      )}
      <UncertainNotes />
    </>
  )
}
