import { screen } from '@testing-library/react-native'
import { pressButton, pressControl, renderApp } from '../../dev/testing/renderApp'

async function openPaywallFromAccount() {
  const app = renderApp({ account: { plan: 'free' } })
  await pressButton('Account')
  await pressButton('Upgrade to Pro')
  return app
}

test('a purchase returns to the screen that opened the paywall', async () => {
  await openPaywallFromAccount()

  await pressButton(/^Subscribe/)

  expect(await screen.findByRole('progressbar', { name: 'Usage this period' })).toBeOnTheScreen()
})

test('the selected plan is the one that is bought', async () => {
  const { device } = await openPaywallFromAccount()

  await pressControl('radio', 'Monthly')
  await pressButton('Subscribe for $9.99 a month')

  await screen.findByText('You’re on Scorelark Pro')
  expect(device.storeAccount.get('receipt')).toContain('scorelark_pro_monthly')
})

test.each([
  { choice: 'Cancel', message: /Purchase cancelled/ },
  { choice: 'Fail', message: /The store couldn’t complete this/ },
])('$choice in the store leaves the plan free', async ({ choice, message }) => {
  const { device, user } = await openPaywallFromAccount()
  device.showStorePrompt.mockResolvedValue(choice)

  await pressButton(/^Subscribe/)

  expect(await screen.findByText(message)).toBeOnTheScreen()
  expect(user.account.plan).toBe('free')
})

test('a purchase that awaits approval is not shown as a failure', async () => {
  const { device } = await openPaywallFromAccount()
  device.showStorePrompt.mockRejectedValue(Object.assign(new Error(), { code: 'PURCHASE_PENDING' }))

  await pressButton(/^Subscribe/)

  expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen()
})

test('Restore recovers a purchase that the server failed to confirm', async () => {
  const { server } = await openPaywallFromAccount()
  const restoreRoute = server.failRoute('POST /billing/receipts', 503, 'SERVICE_UNAVAILABLE')
  await pressButton(/^Subscribe/)
  await screen.findByText(/couldn’t confirm your purchase yet/)
  restoreRoute()

  await pressButton('Restore purchases')

  expect(await screen.findByText('You’re on Scorelark Pro')).toBeOnTheScreen()
})

test('Restore without a purchase says so', async () => {
  await openPaywallFromAccount()

  await pressButton('Restore purchases')

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen()
})

test('purchases are disabled offline', async () => {
  const { setOnline } = await openPaywallFromAccount()

  setOnline(false)

  expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeDisabled()
})
