import type { LucideIcon } from 'lucide-react'
import type { Tone } from './types'
import './IconTile.css'

interface IconTileProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

export function IconTile({ icon: Icon, tone = 'primary', size = 40 }: IconTileProps) {
  return (
    <span className="icon-tile" data-tone={tone} style={{ width: size, height: size }}>
      <Icon size={size / 2} />
    </span>
  )
}
