import { useEditor } from '@scorelark/client-core/score'
import { useEffect, useState, type KeyboardEvent } from 'react'
import { TextField, type TextFieldProps } from '@/components/TextField'
import { runDraftCommit, useHasDraft } from '../utils/draftCommit'

interface DraftFieldProps extends TextFieldProps {
  value: string
  /** May resolve with an error message, in which case the field keeps the typed text. */
  onCommit: (text: string) => void | Promise<string | null>
  /** Called after Enter has committed the text. */
  onAdvance?: () => void
}

/** A field that applies its text on Enter or when it loses focus, as one undo step. */
export function DraftField({ value, onCommit, onAdvance, ...props }: DraftFieldProps) {
  const { isBusy } = useEditor()
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null)

  const hasDraft = draft !== null
  useEffect(() => {
    useHasDraft.setState(hasDraft)
    return () => useHasDraft.setState(false)
  }, [hasDraft])

  async function commitDraft() {
    if (!draft) return true
    const error = await onCommit(draft.text)
    setDraft(error ? { text: draft.text, error } : null)
    return !error
  }

  async function handleKeyDown({ key, nativeEvent }: KeyboardEvent) {
    if (nativeEvent.isComposing) return
    if (key === 'Escape') setDraft(null)
    if (key === 'Enter' && (await runDraftCommit(commitDraft))) onAdvance?.()
  }

  return (
    <TextField
      {...props}
      autoComplete="off"
      isReadOnly={isBusy}
      value={draft?.text ?? value}
      error={draft?.error}
      onChange={(text) => setDraft({ text })}
      onKeyDown={handleKeyDown}
      onBlur={() => runDraftCommit(commitDraft)}
    />
  )
}
