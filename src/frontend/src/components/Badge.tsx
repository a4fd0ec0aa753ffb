import type { ReactNode } from 'react'
import type { Tone } from './types'
import './Badge.css'

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <span className="badge" data-tone={tone}>
      {children}
    </span>
  )
}
