import './StaffIllustration.css'

const MIDDLE_LINE_Y = 64
const LINE_SPACING = 14
const STEM_LENGTH = 46
const STEM_OFFSET_X = 8.2
const STAFF_START_X = 196
const STAFF_END_X = 480
const NOTE_SPACING = 34
const BAR_SPACING = 11
const BAR_HEIGHTS = [8, 18, 34, 22, 52, 84, 60, 104, 72, 40, 66, 92, 56, 30, 48, 62, 56]

/** The opening of "Ode to Joy", in staff steps below the middle line. */
const MELODY_STEPS = [3, 3, 2, 1, 1, 2, 3, 4]
const HIGHLIGHTED_NOTE_INDEX = 3

/** A waveform that turns into notes on a staff. */
export function StaffIllustration() {
  return (
    <svg className="staff-illustration" viewBox="0 0 482 128" aria-hidden>
      {BAR_HEIGHTS.map((height, index) => (
        <rect
          key={index}
          className="staff-illustration__bar"
          x={index * BAR_SPACING}
          y={MIDDLE_LINE_Y - height / 2}
          width={5}
          height={height}
          rx={2.5}
        />
      ))}
      {[-2, -1, 0, 1, 2].map((lineOffset) => (
        <path
          key={lineOffset}
          className="staff-illustration__line"
          d={`M${STAFF_START_X} ${MIDDLE_LINE_Y + lineOffset * LINE_SPACING}H${STAFF_END_X}`}
        />
      ))}
      {MELODY_STEPS.map((step, index) => (
        <g
          key={index}
          className={index === HIGHLIGHTED_NOTE_INDEX ? 'staff-illustration__bar' : undefined}
          transform={`translate(${STAFF_START_X + (index + 0.65) * NOTE_SPACING} ${MIDDLE_LINE_Y + (step * LINE_SPACING) / 2})`}
        >
          <ellipse rx={9.5} ry={6.6} transform="rotate(-22)" />
          <rect x={STEM_OFFSET_X - 1} y={-STEM_LENGTH - 2} width={2} height={STEM_LENGTH} />
        </g>
      ))}
    </svg>
  )
}
