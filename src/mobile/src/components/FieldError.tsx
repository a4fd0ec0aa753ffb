import { AppText } from './AppText'

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null
  return (
    <AppText role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </AppText>
  )
}
