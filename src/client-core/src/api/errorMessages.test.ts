import { expect, test } from 'vitest'
import openApi from '../../../backend/openapi.json'
import shared from '../locales/en/shared.json'
import { buildResponseError } from './ApiError'
import { getErrorMessage } from './errorMessages'

test('every error code of the API has a message', () => {
  const codes = openApi.components.schemas.ErrorCode.enum

  expect(codes.filter((code) => !(code in shared.errors))).toEqual([])
})

test('the code in a JSON body selects the message', () => {
  const error = buildResponseError(401, '{"code":"INVALID_CREDENTIALS","message":"mismatch"}')

  expect(getErrorMessage(error)).toBe('The email or password is wrong.')
})

test.each([
  ['a page from a proxy', buildResponseError(502, '<h1>Bad Gateway</h1>')],
  ['a code from a newer server', buildResponseError(422, { code: 'NEW_CODE', message: '' })],
  ['an exception', new TypeError('undefined is not a function')],
])('%s gets the general message', (_, error) => {
  expect(getErrorMessage(error)).toBe('Something went wrong. Try again later.')
})
