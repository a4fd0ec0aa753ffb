/** The colour of an instrument family, shown beside the name of a part. */
export function ColorDot({ color }: { color: string }) {
  return (
    <svg width={10} height={10} aria-hidden>
      <circle cx={5} cy={5} r={5} fill={color} />
    </svg>
  )
}
