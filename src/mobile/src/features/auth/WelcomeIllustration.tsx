import { colors, radii } from '@scorelark/client-core'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Ellipse, G, Path, Text } from 'react-native-svg'
import { fontFamilies } from '../../theme'

const { primary: BACKGROUND_COLOR, onPrimary: SYMBOL_COLOR } = colors.light
const LINE_COLOR = colors.dark.primary

// y = 0 is the middle line of the staff.
const VIEW_BOX = '0 -78 360 220'
const STAFF_START_X = 142
const STAFF_TOP_Y = -24
const TAB_TOP_Y = 60
const WAVEFORM_CENTER_Y = 40
const LINE_GAP = 12
const STEM_OFFSET_X = 6.4
const WAVEFORM_HEIGHTS = [8, 26, 54, 34, 88, 132, 76, 164, 112, 142, 84, 120]
const BEAM_PATH = 'M171.6 -17L201.2 -27v6L171.6 -11Z'
const BARLINE_PATH = 'M258 -24v48M258 60v60'
const CHORDS = [
  { x: 166, symbol: 'C' },
  { x: 286, symbol: 'Am' },
]
/** `step` counts lines and spaces up from the middle line. `string` 1 is the top line of the TAB. */
const NOTES = [
  { x: 166, step: -4, stemEndY: -16, string: 4, fret: 2 },
  { x: 194, step: -2, stemEndY: -26, string: 3, fret: 0 },
  { x: 228, step: 1, stemEndY: 35, string: 2, fret: 1 },
  { x: 286, step: 3, stemEndY: 23, string: 1, fret: 0 },
  { x: 324, step: -1, stemEndY: -35, string: 3, fret: 2 },
]

/** The lines run past the view box, to the right edge of a wider frame. */
function buildLinesPath(topY: number, lineCount: number): string {
  const buildLine = (index: number) => `M${STAFF_START_X} ${topY + index * LINE_GAP}h1000`
  return Array.from({ length: lineCount }, (_, index) => buildLine(index)).join('')
}

const LINES_PATH = buildLinesPath(STAFF_TOP_Y, 5) + buildLinesPath(TAB_TOP_Y, 6) + BARLINE_PATH
const WAVEFORM_PATH = WAVEFORM_HEIGHTS.map(
  (height, index) => `M${24 + 9.4 * index} ${WAVEFORM_CENTER_Y - height / 2}v${height}`
).join('')
const TEXT_PROPS = {
  fontFamily: fontFamilies.semibold,
  fontSize: 15,
  textAnchor: 'middle',
} as const

function Note({ x, step, stemEndY, string, fret }: (typeof NOTES)[number]) {
  const y = (-step * LINE_GAP) / 2
  const stringY = TAB_TOP_Y + (string - 1) * LINE_GAP
  const stemDirection = stemEndY < y ? 1 : -1
  const stemPath = `M${x + stemDirection * STEM_OFFSET_X} ${y - 2 * stemDirection}V${stemEndY}`
  return (
    <G>
      <Ellipse cx={x} cy={y} rx={7.6} ry={5.4} transform={`rotate(-24 ${x} ${y})`} />
      <Path d={stemPath} stroke={SYMBOL_COLOR} strokeWidth={1.6} />
      <Circle cx={x} cy={stringY} r={8} fill={BACKGROUND_COLOR} />
      <Text {...TEXT_PROPS} x={x} y={stringY + 5}>
        {String(fret)}
      </Text>
    </G>
  )
}

/** A waveform that turns into notation and TAB. */
export function WelcomeIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d={WAVEFORM_PATH} stroke={LINE_COLOR} strokeWidth={4.5} strokeLinecap="round" />
        <Path d={LINES_PATH} stroke={LINE_COLOR} />
        <G fill={SYMBOL_COLOR}>
          {NOTES.map((note) => (
            <Note key={note.x} {...note} />
          ))}
          <Path d={BEAM_PATH} />
          {CHORDS.map(({ x, symbol }) => (
            <Text key={x} {...TEXT_PROPS} x={x} y={STAFF_TOP_Y - 20}>
              {symbol}
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 140,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: BACKGROUND_COLOR,
  },
})
