import type { Schemas } from '@scorelark/client-core'
import { buildAccount } from '../factories'
import { findTokenOwner, HttpError, type RouteContext, type Routes } from '../routing'

export const accountRoutes: Routes = {
  'POST /auth/signup'({ server, body }: RouteContext<Schemas['SignUpRequest']>) {
    const isTaken = server.users.some((user) => user.account.email === body.email)
    if (isTaken) throw new HttpError(409, 'EMAIL_ALREADY_REGISTERED')
    return server.issueTokens(server.addUser(body.password, { email: body.email }))
  },
  'POST /auth/signin'({ server, body }: RouteContext<Schemas['SignInRequest']>) {
    const user = server.users.find(({ account }) => account.email === body.email)
    if (user?.password !== body.password) throw new HttpError(401, 'INVALID_CREDENTIALS')
    return server.issueTokens(user)
  },
  'POST /auth/refresh': ({ server, headers }) =>
    server.issueTokens(findTokenOwner(server.refreshTokens, headers)),
  'POST /auth/signout': () => null,
  'POST /auth/forgot-password': () => null,
  'GET /account': ({ getUser }) => getUser().account,
  'PUT /account/password'({
    server,
    getUser,
    body,
  }: RouteContext<Schemas['ChangePasswordRequest']>) {
    const user = getUser()
    if (user.password !== body.currentPassword) throw new HttpError(403, 'INCORRECT_PASSWORD')
    user.password = body.newPassword
    return server.issueTokens(user)
  },
  'DELETE /account'({ server, getUser }) {
    server.users = server.users.filter((user) => user !== getUser())
  },
  'POST /billing/receipts'({ getUser }) {
    const user = getUser()
    user.account = buildAccount({ id: user.account.id, email: user.account.email, plan: 'pro' })
    return user.account.entitlement
  },
}
