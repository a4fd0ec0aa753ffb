import {
  MAX_CHORD_LENGTH,
  useChordEditor,
  useEditor,
  useScoreSession,
} from '@scorelark/client-core/score'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { Field } from '../../components/Field'
import { IconButton } from '../../components/IconButton'
import type { SheetProps } from '../viewer/SheetProps'

export function ChordSheet(props: SheetProps) {
  const { t } = useTranslation('score')
  return (
    <BottomSheet title={t('chords.title')} {...props}>
      <ChordForm onDone={props.onClose} />
    </BottomSheet>
  )
}

function ChordForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['score', 'shared'])
  const { transport } = useScoreSession()
  const { isBusy } = useEditor()
  const { symbol, positionLabel, setSymbol, moveCursor } = useChordEditor()
  const [typedText, setTypedText] = useState<string | null>(null)
  const [error, setError] = useState<string | null>(null)
  // The form edits the beat at the cursor, which must not move on while the user types.
  useEffect(() => transport.pause(), [transport])

  async function submitSymbol(onAccepted: () => void) {
    const message = typedText === null ? null : await setSymbol(typedText)
    setError(message)
    if (message !== null) return
    setTypedText(null)
    onAccepted()
  }

  return (
    <>
      <View style={styles.position}>
        <IconButton
          variant="tinted"
          icon={ChevronLeft}
          label={t('chords.previousBeat')}
          isDisabled={isBusy}
          onPress={() => submitSymbol(() => moveCursor(-1))}
        />
        <AppText aria-live="polite" variant="bodyStrong" align="center" style={styles.label}>
          {positionLabel}
        </AppText>
        <IconButton
          variant="tinted"
          icon={ChevronRight}
          label={t('chords.nextBeat')}
          isDisabled={isBusy}
          onPress={() => submitSymbol(() => moveCursor(1))}
        />
      </View>
      <Field
        autoFocus
        label={t('chords.short')}
        hint={t('chords.hint')}
        error={error}
        value={typedText ?? symbol}
        maxLength={MAX_CHORD_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setTypedText}
        onSubmitEditing={() => submitSymbol(onDone)}
      />
      <Button
        label={t('shared:actions.done')}
        isLoading={isBusy}
        onPress={() => submitSymbol(onDone)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  position: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
})
