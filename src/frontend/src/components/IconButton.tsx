import clsx from 'clsx'
import type { LucideIcon } from 'lucide-react'
import { Button, ToggleButton } from 'react-aria-components'
import { WithTooltip, type TooltipContent } from './WithTooltip'
import './Button.css'

export interface IconButtonProps extends TooltipContent {
  icon: LucideIcon
  variant?: 'text' | 'outline' | 'primary'
  /** When defined, the button is a toggle. */
  isSelected?: boolean
  isDisabled?: boolean
  className?: string
  onPress?: () => void
}

export function IconButton({
  icon: Icon,
  label,
  shortcut,
  variant = 'text',
  className,
  ...props
}: IconButtonProps) {
  const Component = props.isSelected === undefined ? Button : ToggleButton
  return (
    <WithTooltip label={label} shortcut={shortcut}>
      <Component
        {...props}
        aria-label={label}
        className={clsx('button button--icon', `button--${variant}`, className)}
      >
        <Icon size={18} />
      </Component>
    </WithTooltip>
  )
}
