import { spacing } from '@scorelark/client-core'
import {
  MAX_LYRIC_LENGTH,
  SEMITONES_PER_OCTAVE,
  useNoteActions,
  useSelection,
} from '@scorelark/client-core/score'
import ChevronsDown from 'lucide-react-native/icons/chevrons-down'
import ChevronsUp from 'lucide-react-native/icons/chevrons-up'
import CopyCheck from 'lucide-react-native/icons/copy-check'
import Layers2 from 'lucide-react-native/icons/layers-2'
import SquareDashed from 'lucide-react-native/icons/square-dashed'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BottomSheet } from '../../components/BottomSheet'
import { Chip } from '../../components/Chip'
import { ChoiceChips } from '../viewer/ChoiceChips'
import type { SheetProps } from '../viewer/SheetProps'
import { ValueField } from './ValueField'

export function NoteSheet(props: SheetProps) {
  const { t } = useTranslation('score')
  const { label } = useSelection()
  return (
    <BottomSheet title={label?.title ?? t('notes.details')} {...props}>
      <NoteForm onClose={props.onClose} />
    </BottomSheet>
  )
}

/** Every choice closes the sheet, which shows its result in the score. */
function NoteForm({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('score')
  const selection = useSelection()
  const { transpose, addChordNote, lyric, setLyric, choices } = useNoteActions()
  const commands = [
    { label: t('notes.octaveUp'), icon: ChevronsUp, run: () => transpose(SEMITONES_PER_OCTAVE) },
    {
      label: t('notes.octaveDown'),
      icon: ChevronsDown,
      run: () => transpose(-SEMITONES_PER_OCTAVE),
    },
    { label: t('selection.multiple'), icon: CopyCheck, run: selection.toggleMultiSelecting },
    { label: t('selection.measure'), icon: SquareDashed, run: selection.selectMeasure },
    { label: t('notes.addToChord'), icon: Layers2, run: addChordNote },
  ]
  return (
    <>
      <View style={styles.commands}>
        {commands.map(({ label, icon, run }) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            onPress={() => {
              run()
              onClose()
            }}
          />
        ))}
      </View>
      {selection.notes.length === 1 && (
        <ValueField
          label={t('notes.lyric')}
          hint={t('notes.lyricHint')}
          value={lyric}
          maxLength={MAX_LYRIC_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onCommit={setLyric}
          onSubmitted={selection.selectNext}
        />
      )}
      {choices.map((choice) => (
        <ChoiceChips key={choice.id} choice={choice} showsTitle onSelected={onClose} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  commands: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
