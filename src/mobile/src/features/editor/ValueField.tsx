import { useEffect, useEffectEvent, useState } from 'react'
import { Field, type FieldProps } from '../../components/Field'

interface ValueFieldProps extends FieldProps {
  value: string
  onCommit: (text: string) => void
  onSubmitted?: () => void
}

/** A field that makes one edit of what was typed: on submit, on blur, or when its sheet closes. */
export function ValueField({ value, onCommit, onSubmitted, ...fieldProps }: ValueFieldProps) {
  const [typedText, setTypedText] = useState<string | null>(null)

  function commitText() {
    if (typedText !== null) onCommit(typedText)
    setTypedText(null)
  }

  const commitOnUnmount = useEffectEvent(commitText)
  useEffect(() => () => commitOnUnmount(), [])

  return (
    <Field
      {...fieldProps}
      value={typedText ?? value}
      onChangeText={setTypedText}
      onBlur={commitText}
      onSubmitEditing={() => {
        commitText()
        onSubmitted?.()
      }}
    />
  )
}
