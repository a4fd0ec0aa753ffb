import type { ReactElement } from 'react'
import { Tooltip, TooltipTrigger } from 'react-aria-components'
import './WithTooltip.css'

const TOOLTIP_DELAY_MS = 500

export interface TooltipContent {
  label: string
  /** The control's keyboard shortcut. */
  shortcut?: string
}

export function WithTooltip({
  label,
  shortcut,
  children,
}: TooltipContent & { children: ReactElement }) {
  return (
    <TooltipTrigger delay={TOOLTIP_DELAY_MS} closeDelay={0}>
      {children}
      <Tooltip className="tooltip" offset={6}>
        {label}
        {shortcut && <kbd>{shortcut}</kbd>}
      </Tooltip>
    </TooltipTrigger>
  )
}
