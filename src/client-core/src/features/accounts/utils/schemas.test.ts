import { expect, test } from 'vitest'
import { signInSchema, signUpSchema } from './schemas'

test('the email is trimmed and lowercased, and the password is kept as typed', () => {
  expect(signInSchema.parse({ email: ' Ann@Example.com ', password: ' Secret ' })).toEqual({
    email: 'ann@example.com',
    password: ' Secret ',
  })
})

test.each(['ann+music@example.co.uk', "o'neil@example.com", 'ann@münchen.example'])(
  '%s is accepted',
  (email) => {
    expect(signInSchema.safeParse({ email, password: 'secret' }).success).toBe(true)
  }
)

test.each(['', 'ann', 'ann@example', 'ann smith@example.com'])('%j is not an email', (email) => {
  expect(signInSchema.safeParse({ email, password: 'secret' }).success).toBe(false)
})

test('a new password needs 8 characters', () => {
  const { error } = signUpSchema.safeParse({ email: 'ann@example.com', password: '1234567' })

  expect(error?.issues[0].message).toBe('Use at least 8 characters.')
})
