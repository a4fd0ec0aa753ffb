import { t } from 'i18next'
import { getErrorCode, type ErrorCode } from './ApiError'

/** A code that only a newer server knows gets the general message. */
export function getErrorCodeMessage(code: ErrorCode): string {
  return t([`errors.${code}`, 'errors.INTERNAL_ERROR'])
}

/** Describes any thrown value in the user's words. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error))
}
