import { IconButton, type IconButtonProps } from '@/components/IconButton'
import type { Command } from '../types'
import { formatShortcut } from '../utils/formatShortcut'

interface CommandButtonProps extends Omit<IconButtonProps, 'label'> {
  command: Command
  label?: string
}

export function CommandButton({ command, label = command.label, ...props }: CommandButtonProps) {
  return (
    <IconButton
      {...props}
      label={label}
      shortcut={formatShortcut(command.keys[0])}
      isDisabled={command.isDisabled}
      onPress={() => command.run()}
    />
  )
}
