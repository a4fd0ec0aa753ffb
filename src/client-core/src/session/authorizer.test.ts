import { expect, test, vi } from 'vitest'
import { buildErrorReply, buildReply } from '../../dev/testing/ScriptedServer'
import { createSignedInDevice } from '../../dev/testing/TestDevice'

const REFRESH = 'POST /auth/refresh'
const NEW_TOKENS = { accessToken: 'access2', refreshToken: 'refresh2' }
const UNAUTHORIZED = buildErrorReply(401, 'UNAUTHORIZED')

async function createDeviceWithExpiredToken() {
  const device = await createSignedInDevice()
  device.server.setHandler(REFRESH, () => buildReply(NEW_TOKENS))
  device.server.setHandler('GET /account', ({ headers }) =>
    headers.Authorization === 'Bearer access2' ? buildReply() : UNAUTHORIZED
  )
  return device
}

test('a request carries the access token and the app version', async () => {
  const { client, server } = await createSignedInDevice()
  server.setHandler('GET /account', ({ headers }) => buildReply(headers))

  const { data: headers } = await client.api.get('/account')

  expect(headers).toMatchObject({ Authorization: 'Bearer access1', 'X-App-Version': '1.2.3' })
})

test('parallel 401 responses share one refresh', async () => {
  const { client, server } = await createDeviceWithExpiredToken()

  await Promise.all([1, 2, 3].map(() => client.api.get('/account')))

  expect(server.listRequests(REFRESH)).toHaveLength(1)
})

test('a refresh stores both new tokens', async () => {
  const { client, tokenStorage } = await createDeviceWithExpiredToken()

  await client.api.get('/account')

  expect(await tokenStorage.load()).toEqual(NEW_TOKENS)
})

test('a request is repeated only once, with the same body', async () => {
  const { client, server } = await createDeviceWithExpiredToken()
  server.setHandler('POST /exports', () => UNAUTHORIZED)
  const body = { format: 'pdf' }

  await expect(client.api.post('/exports', body)).rejects.toMatchObject({ code: 'UNAUTHORIZED' })

  expect(server.listRequests('POST /exports')).toMatchObject([{ body }, { body }])
})

test('a refused refresh signs the user out', async () => {
  const device = await createDeviceWithExpiredToken()
  device.server.setHandler(REFRESH, () => UNAUTHORIZED)

  await expect(device.client.api.get('/account')).rejects.toMatchObject({ code: 'UNAUTHORIZED' })

  expect(device.getSessionState()).toEqual({ status: 'signedOut', userId: null, isExpired: true })
})

test.each([
  ['NETWORK_ERROR', null],
  ['SERVICE_UNAVAILABLE', buildErrorReply(503, 'SERVICE_UNAVAILABLE')],
  ['RATE_LIMITED', buildErrorReply(429, 'RATE_LIMITED')],
])('a refresh that fails with %s keeps the session', async (code, reply) => {
  const device = await createDeviceWithExpiredToken()
  device.server.setHandler(REFRESH, () => reply)

  await expect(device.client.api.get('/account')).rejects.toMatchObject({ code })

  expect(device.getSessionState().status).toBe('signedIn')
})

test('a refresh that completes after a sign-out stores no tokens', async () => {
  const { client, server, tokenStorage } = await createDeviceWithExpiredToken()
  server.setHandler(REFRESH, async () => {
    await client.session.end()
    return buildReply(NEW_TOKENS)
  })

  await expect(client.api.get('/account')).rejects.toMatchObject({ code: 'UNAUTHORIZED' })

  expect(await tokenStorage.load()).toBeNull()
})

test('a refresh token that is replaced during the refresh is tried before signing out', async () => {
  const { client, server } = await createDeviceWithExpiredToken()
  server.setHandler(REFRESH, async ({ headers }) => {
    await client.credentials.save({ accessToken: 'access1', refreshToken: 'replaced' })
    return headers.Authorization === 'Bearer replaced' ? buildReply(NEW_TOKENS) : UNAUTHORIZED
  })

  await expect(client.api.get('/account')).resolves.toMatchObject({ status: 200 })
})

test('a 401 response to a visitor does not count as an expired session', async () => {
  const device = await createDeviceWithExpiredToken()
  await device.client.session.end()

  await expect(device.client.api.get('/account')).rejects.toMatchObject({ status: 401 })

  expect(device.getSessionState().isExpired).toBe(false)
})

test('a request outside axios is repeated with the refreshed token', async () => {
  const { client } = await createDeviceWithExpiredToken()
  const send = vi.fn().mockResolvedValueOnce({ status: 401 }).mockResolvedValue({ status: 200 })

  await client.sendAuthorized(send)

  expect(send).toHaveBeenLastCalledWith({
    Authorization: 'Bearer access2',
    'X-App-Version': '1.2.3',
  })
})
