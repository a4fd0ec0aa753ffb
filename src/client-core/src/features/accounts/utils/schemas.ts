import { t } from 'i18next'
import { z } from 'zod'

export const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 128

const email = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, { error: () => t('validation.email') })

const anyPassword = z.string().max(MAX_PASSWORD_LENGTH, {
  error: () => t('validation.tooLong', { count: MAX_PASSWORD_LENGTH }),
})
const currentPassword = anyPassword.min(1, { error: () => t('validation.passwordRequired') })
const newPassword = anyPassword.min(MIN_PASSWORD_LENGTH, {
  error: () => t('validation.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
})

export const signInSchema = z.object({ email, password: currentPassword })
export const signUpSchema = z.object({ email, password: newPassword })
export const forgotPasswordSchema = z.object({ email })
export const resetPasswordSchema = z.object({ newPassword })
export const changePasswordSchema = z.object({ currentPassword, newPassword })
