/** An action that has both a keyboard shortcut and a button. */
export interface Command {
  label: string
  /** Key combinations in the syntax of tinykeys. The user is shown the first. */
  keys: string[]
  isDisabled?: boolean
  worksWhileTyping?: boolean
  run: () => void
}
