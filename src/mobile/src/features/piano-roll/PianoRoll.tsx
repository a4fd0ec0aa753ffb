import { MIN_TOUCH_TARGET, spacing } from '@scorelark/client-core'
import {
  ROLL_KEYBOARD_WIDTH,
  ROLL_RULER_HEIGHT,
  useEditor,
  useMixer,
  useSelection,
} from '@scorelark/client-core/score'
import { useState } from 'react'
import { ScrollView, View, type LayoutRectangle } from 'react-native'
import { AppText } from '../../components/AppText'
import { createStyles } from '../../theme'
import { NoteLabel } from '../viewer/NoteLabel'
import { PartSwatch } from '../viewer/PartSwatch'
import { RollViewport } from './RollViewport'

export function PianoRoll() {
  const styles = useStyles()
  const { isEditing } = useEditor()
  const [frame, setFrame] = useState<LayoutRectangle | null>(null)
  return (
    <>
      <View
        testID="piano-roll"
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
        style={styles.roll}
      >
        {frame && frame.height > ROLL_RULER_HEIGHT && (
          <RollViewport
            width={frame.width - ROLL_KEYBOARD_WIDTH}
            height={frame.height - ROLL_RULER_HEIGHT}
          />
        )}
      </View>
      {!isEditing && <RollCaption />}
    </>
  )
}

/** Describes the tapped note or, without one, says which colour is which part. */
function RollCaption() {
  const styles = useStyles()
  const { label } = useSelection()
  const parts = useMixer().filter((part) => part.isVisible)
  return (
    <View style={styles.caption}>
      {label ? (
        <NoteLabel {...label} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.legend}
        >
          {parts.map(({ id, name, color }) => (
            <View key={id} style={styles.legendItem}>
              <PartSwatch color={color} />
              <AppText variant="caption">{name}</AppText>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  roll: { flex: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TOUCH_TARGET,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  legend: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}))
