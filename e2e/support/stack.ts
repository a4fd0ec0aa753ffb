import { resolve } from 'node:path'
import { getPorts, PORT_OFFSET } from '../../scripts/ports.mjs'

// The tests have their own ports and data, so they can run beside `npm run dev`.
export const TEST_PORT_OFFSET = PORT_OFFSET + 10

const ports = getPorts(TEST_PORT_OFFSET)

export const API_URL = `http://localhost:${ports.api}`
export const BROWSER_URL = `http://localhost:${ports.browser}`
export const PHONE_URL = `http://localhost:${ports.phone}`

export const ROOT_DIRECTORY = resolve(__dirname, '../..')
export const RESULT_DIRECTORY = resolve(ROOT_DIRECTORY, 'test-results', `port-${ports.api}`)
export const DATA_DIRECTORY = resolve(RESULT_DIRECTORY, 'data')

export const STARTUP_TIMEOUT_MS = 300_000
export const TESTED_CLIENTS = (process.env.SCORELARK_CLIENTS ?? 'browser,phone').split(',')
