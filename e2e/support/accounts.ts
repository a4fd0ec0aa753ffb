import { randomUUID } from 'node:crypto'
import { request, type APIRequestContext } from '@playwright/test'
import { API_URL } from './stack'

export interface TestAccount {
  email: string
  password: string
  accessToken: string
  refreshToken: string
  /** Sends requests as this user, and throws on an error status. */
  api: APIRequestContext
}

const API_OPTIONS = { baseURL: API_URL, failOnStatusCode: true, timeout: 120_000 }

export async function createAccount(plan: 'free' | 'pro'): Promise<TestAccount> {
  const login = { email: `${plan}-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() }
  const anonymousApi = await request.newContext(API_OPTIONS)
  const tokens = await (await anonymousApi.post('/auth/signup', { data: login })).json()
  const api = await request.newContext({
    ...API_OPTIONS,
    extraHTTPHeaders: { Authorization: `Bearer ${tokens.accessToken}` },
  })
  if (plan === 'pro') {
    const receipt = `fake:scorelark_pro_monthly:${randomUUID()}`
    await api.post('/billing/receipts', { data: { store: 'appStore', receipt } })
  }
  return { ...login, ...tokens, api }
}
