import './Skeleton.css'

export function Skeleton({
  width = '100%',
  height = 14,
}: {
  width?: number | string
  height?: number
}) {
  return <span className="skeleton" style={{ width, height }} />
}
