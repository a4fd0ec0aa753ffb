import clsx from 'clsx'
import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button as AriaButton, Link, type ButtonProps, type LinkProps } from 'react-aria-components'
import { Spinner } from './Spinner'
import './Button.css'

interface Appearance {
  variant?: 'primary' | 'secondary' | 'outline' | 'text' | 'danger' | 'danger-secondary'
  isCompact?: boolean
  className?: string
}

type WithAppearance<Props> = Omit<Props, 'className' | 'children'> &
  Appearance & { icon?: LucideIcon; children: ReactNode }

const ICON_SIZE = 18

// React Aria's `isPending` leaves an unnamed image in its live region when the button unmounts.
const PENDING_PROPS = { 'aria-disabled': true, type: 'button', onPress: undefined } as const

function buildClassName({ variant = 'primary', isCompact, className }: Appearance) {
  return clsx('button', `button--${variant}`, isCompact && 'button--compact', className)
}

export function Button({ icon: Icon, isPending, children, ...props }: WithAppearance<ButtonProps>) {
  return (
    <AriaButton {...props} {...(isPending && PENDING_PROPS)} className={buildClassName(props)}>
      {isPending ? <Spinner size={ICON_SIZE} /> : Icon && <Icon size={ICON_SIZE} />}
      <span className="button__label">{children}</span>
    </AriaButton>
  )
}

export function LinkButton({ icon: Icon, children, ...props }: WithAppearance<LinkProps>) {
  return (
    <Link {...props} className={buildClassName(props)}>
      {Icon && <Icon size={ICON_SIZE} />}
      <span className="button__label">{children}</span>
    </Link>
  )
}
