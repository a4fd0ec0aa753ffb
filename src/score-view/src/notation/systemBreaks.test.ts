import { listRange } from '@scorelark/client-core/score'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { breakIntoSystems, canKeepSystems } from './systemBreaks'

const SYSTEM_WIDTH = 50

test('systems hold every measure once, in order, and fit their width', () => {
  const widthLists = fc.array(fc.integer({ min: 5, max: 70 }), { minLength: 1, maxLength: 60 })
  fc.assert(
    fc.property(widthLists, (widths) => {
      const systems = breakIntoSystems(widths, SYSTEM_WIDTH)

      const indices = systems.flatMap((system) =>
        listRange(system.firstMeasureIndex, system.lastMeasureIndex)
      )
      expect(indices).toEqual(listRange(0, widths.length - 1))
      expect(canKeepSystems(systems, widths, SYSTEM_WIDTH)).toBe(true)
    }),
    { seed: 1 }
  )
})

test('the last measure is not left alone on its system', () => {
  const systems = breakIntoSystems(Array(9).fill(12), SYSTEM_WIDTH)

  expect(systems.map((system) => system.firstMeasureIndex)).toEqual([0, 3, 6])
})

test('a small edit keeps the breaks, and one that overfills a system does not', () => {
  const systems = breakIntoSystems([25, 25, 25, 25], SYSTEM_WIDTH)

  expect(canKeepSystems(systems, [32, 25, 25, 25], SYSTEM_WIDTH)).toBe(true)
  expect(canKeepSystems(systems, [45, 25, 25, 25], SYSTEM_WIDTH)).toBe(false)
})
