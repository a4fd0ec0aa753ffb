import { useEffect, useEffectEvent } from 'react'
import { matchKeyBindingPress, parseKeybinding } from 'tinykeys'
import type { Command } from '../types'

const TEXT_INPUT_SELECTOR = 'input:not([type=radio], [type=checkbox], [type=range])'
const OVERLAY_SELECTOR = '[role=dialog], [role=alertdialog], [role=menu]'
const CONTROL_SELECTOR = 'a, button, input, [role=tab]'
const CONTROL_KEY_PATTERN = /^( |Home|Arrow\w+)$/

/**
 * Whether the focused element needs the key itself. A control that was merely clicked does not,
 * so that Space still plays after a click on Solo.
 */
function isKeyReserved({ target, key }: KeyboardEvent, isTabbing: boolean) {
  if (!(target instanceof Element)) return false
  const operatesControl = target.matches(CONTROL_SELECTOR) && CONTROL_KEY_PATTERN.test(key)
  return target.matches(TEXT_INPUT_SELECTOR) || (isTabbing && operatesControl)
}

function matchesCommand(event: KeyboardEvent, { keys }: Command) {
  return keys.some((combination) => matchKeyBindingPress(event, parseKeybinding(combination)[0]))
}

/** Runs `commands` by their keys. Of two commands with the same keys, the later one wins. */
export function useShortcuts(commands: Command[]): void {
  const runMatchingCommand = useEffectEvent((event: KeyboardEvent, isTabbing: boolean) => {
    const command = commands.findLast((candidate) => matchesCommand(event, candidate))
    if (!command || (isKeyReserved(event, isTabbing) && !command.worksWhileTyping)) return
    event.preventDefault()
    event.stopPropagation()
    if (!command.isDisabled) command.run()
  })

  useEffect(() => {
    let isTabbing = false

    function handleKeyDown(event: KeyboardEvent) {
      if (event.key === 'Tab') isTabbing = true
      if (!document.querySelector(OVERLAY_SELECTOR)) runMatchingCommand(event, isTabbing)
    }

    const subscription = new AbortController()
    const options = { capture: true, signal: subscription.signal }
    window.addEventListener('keydown', handleKeyDown, options)
    window.addEventListener('pointerdown', () => (isTabbing = false), options)
    return () => subscription.abort()
  }, [])
}
