import type { TextInputProps } from 'react-native'

export const emailInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  // iOS pairs a saved password with the `username` field.
  textContentType: 'username',
} satisfies TextInputProps
