// Starts the development stack: npm run dev [-- --only server,browser,phone,metro] [--no-seed] [--build]
// With --build, the browser version and the phone preview are built once and served without hot reloading.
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

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const DATA_DIRECTORY = resolve(ROOT_DIRECTORY, process.env.SCORELARK_DATA_DIRECTORY ?? '.data')
const PORTS = getPorts(PORT_OFFSET)
const API_URL = `http://localhost:${PORTS.api}`
const FRONTEND_URL = `http://localhost:${PORTS.browser}`
const PYTHON = 'uv run --directory src/backend python -m'

const ENVIRONMENT = {
  SCORELARK_API_PORT: PORTS.api,
  SCORELARK_API_URL: API_URL,
  SCORELARK_DATA_DIRECTORY: DATA_DIRECTORY,
  SCORELARK_FRONTEND_URL: FRONTEND_URL,
  SCORELARK_REDIS_PORT: PORTS.redis,
}

const MIGRATION = { name: 'migrate', command: `${PYTHON} dev.processes migrate` }
const SCORE_PAGE_BUILD = { name: 'score-view', command: 'npm run build -w @scorelark/score-view' }

/**
 * @param {{ shouldSeed: boolean, shouldBuild: boolean }} options
 * @returns {Record<string, { setup?: DevProcess, processes: DevProcess[] }>}
 */
function defineComponents({ shouldSeed, shouldBuild }) {
  const frontendScript = `${shouldBuild ? 'preview' : 'dev'} -w @scorelark/frontend`
  const phoneScript = `${shouldBuild ? 'preview:static' : 'preview'} -w @scorelark/mobile`
  const seedPrefix = shouldSeed ? `${PYTHON} dev.seed && ` : ''
  return {
    server: {
      setup: MIGRATION,
      processes: [
        { name: 'redis', command: `${PYTHON} dev.processes redis`, port: PORTS.redis },
        {
          name: 'api',
          command: `${seedPrefix}${PYTHON} dev.processes api`,
          port: PORTS.api,
          url: API_URL,
        },
        { name: 'transcriptions', command: `${PYTHON} dev.processes transcriptions` },
        { name: 'exports', command: `${PYTHON} dev.processes exports` },
      ],
    },
    browser: {
      processes: [defineClient('browser', frontendScript, `${FRONTEND_URL}/app/`)],
    },
    phone: {
      setup: SCORE_PAGE_BUILD,
      processes: [defineClient('phone', phoneScript, `http://localhost:${PORTS.phone}`)],
    },
    metro: {
      setup: SCORE_PAGE_BUILD,
      processes: [defineClient('metro', 'start -w @scorelark/mobile')],
    },
  }
}

/**
 * @param {keyof typeof PORTS} name
 * @param {string} npmScript
 * @param {string} [url]
 * @returns {DevProcess}
 */
function defineClient(name, npmScript, url) {
  return { name, command: `npm run ${npmScript} -- --port ${PORTS[name]}`, port: PORTS[name], url }
}

function selectComponents() {
  const { values } = parseArgs({
    options: {
      only: { type: 'string' },
      'no-seed': { type: 'boolean' },
      build: { type: 'boolean' },
    },
  })
  const components = defineComponents({
    shouldSeed: !values['no-seed'],
    shouldBuild: Boolean(values.build),
  })
  const allNames = Object.keys(components)
  return (values.only?.split(',') ?? allNames).map(
    (name) =>
      components[name] ?? exitWithError(`--only takes ${allNames.join(', ')}; got "${name}".`)
  )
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
  // After Ctrl-C the output is dropped, because it only says that the processes have lost each other.
  const outputStream = new PassThrough().on(
    'data',
    (text) => isInterrupted || process.stdout.write(text)
  )
  const options = { cwd: ROOT_DIRECTORY, prefixColors: ['auto'], killOthersOn, outputStream }
  await concurrently(commands, options).result.catch(() => process.exit(isInterrupted ? 0 : 1))
}

const components = selectComponents()
const setupSteps = [...new Set(components.flatMap((component) => component.setup ?? []))]
const processes = components.flatMap((component) => component.processes)

checkNodeEnvironment()
if (setupSteps.includes(MIGRATION)) checkServerPrograms()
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
