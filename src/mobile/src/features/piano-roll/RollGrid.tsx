import { spacing } from '@scorelark/client-core'
import {
  getLoopInterval,
  useLoop,
  type GridLine,
  type RollLayout,
} from '@scorelark/client-core/score'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { createStyles } from '../../theme'
import { haveSameRows } from './Keyboard'

export const Lanes = memo(function Lanes({ layout }: { layout: RollLayout }) {
  const styles = useStyles()
  return layout.rows.map((row, index) => (
    <View
      key={index}
      style={[
        { height: layout.rowHeight },
        row.kind !== 'whiteKey' && styles.shadedLane,
        row.label !== null && styles.dividedLane,
      ]}
    />
  ))
}, haveSameRows)

export function BeatLines({ lines }: { lines: GridLine[] }) {
  const styles = useStyles()
  return lines.map(({ x, measureNumber }) => (
    <View
      key={x}
      style={[styles.line, measureNumber !== undefined && styles.barline, { left: x }]}
    />
  ))
}

export function Ruler({ layout, lines }: { layout: RollLayout; lines: GridLine[] }) {
  const styles = useStyles()
  const { loop } = useLoop()
  const interval = loop && getLoopInterval(layout, loop)
  const barlines = lines.filter((line) => line.measureNumber !== undefined)
  return (
    <>
      {interval && <View style={[styles.loop, { left: interval.x, width: interval.width }]} />}
      {barlines.map(({ x, measureNumber }) => (
        <AppText
          key={x}
          variant="captionStrong"
          color="textMuted"
          allowFontScaling={false}
          style={[styles.measureNumber, { left: x }]}
        >
          {measureNumber}
        </AppText>
      ))}
    </>
  )
}

const useStyles = createStyles((colors) => ({
  shadedLane: { backgroundColor: colors.background },
  dividedLane: { borderBottomWidth: 1, borderColor: colors.border },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  barline: { width: 1, backgroundColor: colors.borderStrong, opacity: 0.6 },
  measureNumber: { position: 'absolute', padding: spacing.xs },
  loop: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderBottomWidth: 2,
    borderColor: colors.info,
    backgroundColor: colors.infoTint,
  },
}))
