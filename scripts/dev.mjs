// Starts the development stack: npm run dev [-- --only server,browser,phone,metro] [--no-seed] [--build]
// With --build, the browser version and the phone preview are built once, without hot reloading.
import { resolve } from 'node:path'
import { PassThrough } from 'node:stream'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { getPorts, PORT_OFFSET } from './ports.mjs'
import {
  checkNodeEnvironment,
  checkPortIsFree,
  checkServerPrograms,
  exitWithError,
} from './prerequisites.mjs'

/** @typedef {{ name: string, command: string, port?: number, url?: string }} DevProcess */

const { values: flags } = parseArgs({
  options: {
    only: { type: 'string', default: 'server,browser,phone,metro' },
    'no-seed': { type: 'boolean' },
    build: { type: 'boolean' },
  },
})

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const DATA_DIRECTORY = resolve(ROOT_DIRECTORY, process.env.SCORELARK_DATA_DIRECTORY ?? '.data')
const PORTS = getPorts(PORT_OFFSET)
const API_URL = `http://localhost:${PORTS.api}`
const FRONTEND_URL = `http://localhost:${PORTS.browser}`
const PHONE_URL = `http://localhost:${PORTS.phone}`

const ENVIRONMENT = {
  SCORELARK_API_PORT: PORTS.api,
  SCORELARK_API_URL: API_URL,
  SCORELARK_DATA_DIRECTORY: DATA_DIRECTORY,
  SCORELARK_FRONTEND_URL: FRONTEND_URL,
  SCORELARK_REDIS_PORT: PORTS.redis,
  SCORELARK_SHOULD_SEED: !flags['no-seed'],
}

const SCORE_PAGE_BUILD = { name: 'score-view', command: 'npm run build -w @scorelark/score-view' }

/** @type {Record<string, { setup?: DevProcess, processes: DevProcess[] }>} */
const COMPONENTS = {
  server: {
    setup: defineServerProcess('migrate'),
    processes: [
      { ...defineServerProcess('redis'), port: PORTS.redis },
      { ...defineServerProcess('api'), port: PORTS.api, url: API_URL },
      defineServerProcess('transcriptions'),
      defineServerProcess('exports'),
    ],
  },
  browser: {
    processes: [
      {
        ...defineClientProcess('browser', 'frontend', flags.build ? 'preview' : 'dev'),
        url: `${FRONTEND_URL}/app/`,
      },
    ],
  },
  phone: {
    setup: SCORE_PAGE_BUILD,
    processes: [
      {
        ...defineClientProcess('phone', 'mobile', flags.build ? 'preview:static' : 'preview'),
        url: PHONE_URL,
      },
    ],
  },
  metro: { setup: SCORE_PAGE_BUILD, processes: [defineClientProcess('metro', 'mobile', 'start')] },
}

/** @param {string} name A command of src/backend/dev/processes.py. */
function defineServerProcess(name) {
  return { name, command: `uv run --directory src/backend python -m dev.processes ${name}` }
}

/**
 * @param {keyof typeof PORTS} name
 * @param {string} workspace
 * @param {string} script
 */
function defineClientProcess(name, workspace, script) {
  const port = PORTS[name]
  return { name, port, command: `npm run ${script} -w @scorelark/${workspace} -- --port ${port}` }
}

/** @param {string} name */
function getComponent(name) {
  const allNames = Object.keys(COMPONENTS).join(', ')
  return COMPONENTS[name] ?? exitWithError(`--only takes ${allNames}; got "${name}".`)
}

/** @param {DevProcess[]} processes */
function printSummary(processes) {
  console.log('\nScorelark is starting. Ctrl-C stops it.')
  for (const { name, url } of processes) {
    if (url) console.log(`  ${name.padEnd(8)} ${url}`)
  }
  console.log('  logins   src/backend/dev/logins.json')
  console.log(`  mail     ${resolve(DATA_DIRECTORY, 'mail')}\n`)
}

/**
 * @param {DevProcess[]} processes
 * @param {('success' | 'failure')[]} killOthersOn
 */
async function runProcesses(processes, killOthersOn) {
  // Imported here, so that a missing `npm ci` is reported in one line.
  const { default: concurrently } = await import('concurrently')
  const commands = processes.map(({ name, command }) => ({ name, command, env: ENVIRONMENT }))
  const outputStream = new PassThrough()
  outputStream.on('data', (text) => {
    // After Ctrl-C the processes only report that they have lost each other.
    if (!isInterrupted) process.stdout.write(text)
  })
  const options = { cwd: ROOT_DIRECTORY, prefixColors: ['auto'], killOthersOn, outputStream }
  await concurrently(commands, options).result.catch(() => process.exit(isInterrupted ? 0 : 1))
}

const components = flags.only.split(',').map(getComponent)
const setupSteps = [...new Set(components.flatMap((component) => component.setup ?? []))]
const processes = components.flatMap((component) => component.processes)

checkNodeEnvironment()
if (components.includes(COMPONENTS.server)) checkServerPrograms()
for (const { name, port } of processes) {
  if (port) await checkPortIsFree(name, port)
}

let isInterrupted = false
process.once('SIGINT', () => (isInterrupted = true))
if (setupSteps.length > 0) await runProcesses(setupSteps, ['failure'])
if (!isInterrupted) {
  printSummary(processes)
  await runProcesses(processes, ['success', 'failure'])
}
