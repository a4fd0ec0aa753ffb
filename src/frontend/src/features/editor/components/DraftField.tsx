import { useState, type KeyboardEvent } from 'react'
import { TextField, type TextFieldProps } from '@/components/TextField'

interface DraftFieldProps extends TextFieldProps {
  value: string
  /** May resolve with an error message, in which case the field keeps the typed text. */
  onCommit: (text: string) => void | Promise<string | null>
  /** Called after Enter has committed the text. */
  onAdvance?: () => void
}

/** A field that applies its text on Enter or when it loses focus, as one undo step. */
export function DraftField({ value, onCommit, onAdvance, ...props }: DraftFieldProps) {
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null)

  async function commitDraft() {
    if (!draft) return true
    const error = await onCommit(draft.text)
    setDraft((current) => {
      if (current !== draft) return current
      return error ? { text: draft.text, error } : null
    })
    return !error
  }

  async function handleKeyDown({ key, nativeEvent }: KeyboardEvent) {
    if (nativeEvent.isComposing) return
    if (key === 'Escape') setDraft(null)
    if (key === 'Enter' && (await commitDraft())) onAdvance?.()
  }

  return (
    <TextField
      {...props}
      autoComplete="off"
      value={draft?.text ?? value}
      error={draft?.error}
      onChange={(text) => setDraft({ text })}
      onKeyDown={handleKeyDown}
      onBlur={commitDraft}
    />
  )
}
