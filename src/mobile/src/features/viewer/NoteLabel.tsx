import type { SelectionLabel } from '@scorelark/client-core/score'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { MAX_BAR_FONT_SCALE } from './ToolButton'

/** The pitch and timing of the selected note. */
export function NoteLabel({ title, detail }: SelectionLabel) {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }
  return (
    <View accessible role="status" aria-live="polite" testID="note-label" style={styles.label}>
      <AppText variant="secondaryStrong" {...textProps}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" isTabular {...textProps}>
        {detail}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({ label: { flex: 1, alignItems: 'center' } })
