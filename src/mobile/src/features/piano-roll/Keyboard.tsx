import { KEY_COLORS, ROLL_BLACK_KEY_WIDTH, type RollLayout } from '@scorelark/client-core/score'
import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { fontFamilies } from '../../theme'

interface RowsProps {
  layout: RollLayout
}

/** Every edit makes a new layout, but few change its rows. */
export function haveSameRows({ layout: a }: RowsProps, { layout: b }: RowsProps): boolean {
  return (
    a.rowHeight === b.rowHeight &&
    a.rows.length === b.rows.length &&
    a.rows.every((row, index) => row.pitchMidi === b.rows[index].pitchMidi)
  )
}

export const Keyboard = memo(function Keyboard({ layout: { rows, rowHeight } }: RowsProps) {
  return rows.map(({ kind, label, dividerOffset }, index) => (
    <View key={index} style={[styles.key, { height: rowHeight }]}>
      {dividerOffset !== null && (
        <View style={[styles.divider, { top: dividerOffset * rowHeight - 1 }]} />
      )}
      {kind === 'blackKey' && <View style={styles.blackKey} />}
      {label !== null && (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  ))
}, haveSameRows)

const styles = StyleSheet.create({
  key: { justifyContent: 'center', backgroundColor: KEY_COLORS.white },
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: KEY_COLORS.divider,
  },
  blackKey: {
    flex: 1,
    width: ROLL_BLACK_KEY_WIDTH,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: KEY_COLORS.black,
  },
  label: {
    position: 'absolute',
    right: 3,
    color: KEY_COLORS.label,
    fontFamily: fontFamilies.semibold,
    fontSize: 9,
    lineHeight: 10,
  },
})
