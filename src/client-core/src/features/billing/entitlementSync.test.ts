import { expect, test, vi } from 'vitest'
import { createSignedInDevice } from '../../../dev/testing/TestDevice'

test('each start sends the receipt that the store holds', async () => {
  const device = await createSignedInDevice()
  const receipt = { store: 'appStore', receipt: 'renewal' } as const

  await device.start({
    billing: {
      getEntitlement: async () => receipt,
      getPlans: vi.fn(),
      purchase: vi.fn(),
      restore: vi.fn(),
    },
  })

  await expect
    .poll(() => device.server.listRequests('POST /billing/receipts'))
    .toMatchObject([{ body: receipt }])
})
