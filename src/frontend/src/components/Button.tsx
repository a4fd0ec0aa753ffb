import clsx from 'clsx'
import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button as AriaButton, Link, type ButtonProps, type LinkProps } from 'react-aria-components'
import { Spinner } from './Spinner'
import './Button.css'

interface AppearanceProps {
  variant?: 'primary' | 'secondary' | 'outline' | 'text' | 'danger' | 'danger-secondary'
  icon?: LucideIcon
  isCompact?: boolean
  className?: string
  children: ReactNode
}

const ICON_SIZE = 18

export function Button({
  variant = 'primary',
  icon: Icon,
  isCompact,
  className,
  children,
  ...props
}: AppearanceProps & Omit<ButtonProps, keyof AppearanceProps>) {
  return (
    <AriaButton
      {...props}
      className={clsx('button', `button--${variant}`, isCompact && 'button--compact', className)}
    >
      {props.isPending ? <Spinner size={ICON_SIZE} /> : Icon && <Icon size={ICON_SIZE} />}
      <span className="button__label">{children}</span>
    </AriaButton>
  )
}

export function LinkButton({
  variant = 'primary',
  icon: Icon,
  isCompact,
  className,
  children,
  ...props
}: AppearanceProps & Omit<LinkProps, keyof AppearanceProps>) {
  return (
    <Link
      {...props}
      className={clsx('button', `button--${variant}`, isCompact && 'button--compact', className)}
    >
      {Icon && <Icon size={ICON_SIZE} />}
      <span className="button__label">{children}</span>
    </Link>
  )
}
