import type { ReactNode } from 'react'
import './PanelSection.css'

export function PanelSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <section className="panel-section">
      {title && <h2 className="panel-section__title">{title}</h2>}
      {children}
    </section>
  )
}

/** A labelled row of controls. */
export function PanelRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div className="panel-row">
      <span className="muted grow">{label}</span>
      {children}
    </div>
  )
}
