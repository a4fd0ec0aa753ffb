import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { connect } from 'node:net'

const MIN_NODE_VERSION = '20.19'

const SERVER_PROGRAMS = [
  { name: 'uv', command: 'uv', versionFlag: '--version' },
  { name: 'Redis', command: 'redis-server', versionFlag: '--version' },
  { name: 'FFmpeg', command: 'ffmpeg', versionFlag: '-version' },
]

/**
 * @param {string} message
 * @returns {never}
 */
export function exitWithError(message) {
  console.error(message)
  process.exit(1)
}

export function checkNodeEnvironment() {
  const version = process.versions.node
  if (version.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    exitWithError(`Node ${MIN_NODE_VERSION} or later is required, but this is Node ${version}.`)
  }
  if (!existsSync(new URL('../node_modules/concurrently', import.meta.url))) {
    exitWithError('The npm packages are not installed. Run `npm ci` first.')
  }
}

export function checkServerPrograms() {
  for (const { name, command, versionFlag } of SERVER_PROGRAMS) {
    if (spawnSync(command, [versionFlag]).error) {
      exitWithError(`${name} is required, but \`${command}\` is not on PATH. See README.md.`)
    }
  }
}

/**
 * @param {string} processName
 * @param {number} port
 */
export async function checkPortIsFree(processName, port) {
  if ((await isListening('127.0.0.1', port)) || (await isListening('::1', port))) {
    exitWithError(
      `Port ${port} (${processName}) is in use. Free it, or set SCORELARK_PORT_OFFSET to shift all ports.`
    )
  }
}

/**
 * @param {string} host
 * @param {number} port
 * @returns {Promise<boolean>}
 */
function isListening(host, port) {
  return new Promise((resolve) => {
    const socket = connect({ host, port }, () => {
      socket.destroy()
      resolve(true)
    })
    socket.on('error', () => resolve(false))
  })
}
