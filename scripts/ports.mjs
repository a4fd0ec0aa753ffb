export const PORT_OFFSET = Number(process.env.SCORELARK_PORT_OFFSET ?? 0)

/**
 * The ports of one development stack, by process name. Stacks with different offsets can run at once.
 * @param {number} offset
 */
export function getPorts(offset) {
  return {
    redis: 6380 + offset,
    api: 8000 + offset,
    browser: 5173 + offset,
    phone: 5174 + offset,
    metro: 8081 + offset,
  }
}
