import { expect, test } from 'vitest'
import { buildAccount } from '../../../../dev/testing/apiFactories'
import { describeUsage } from './describeAccount'

const describeUsedSeconds = (usedSec: number) =>
  describeUsage({ usage: { ...buildAccount().usage, usedSec } })

test('usage is shown in whole minutes', () => {
  expect(describeUsedSeconds(1830)).toMatchObject({
    text: '30 of 120 minutes',
    isLimitReached: false,
  })
})

test('the limit is reached when less than the shortest audio remains', () => {
  expect(describeUsedSeconds(7198)).toMatchObject({
    text: '120 of 120 minutes',
    resetText: 'Limit reached. You can transcribe again on 15 Feb 2020.',
  })
})
