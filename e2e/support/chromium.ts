import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import type { LaunchOptions } from '@playwright/test'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Without a result, Playwright looks for its own download. */
function findChromiumOnPath(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? []
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name))
  )
  return candidates.find((file) => existsSync(file))
}

export function buildLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ...extraArguments,
    ],
  }
}

/** Options for a browser whose microphone plays `wavFile` in a loop. */
export function buildMicrophoneLaunchOptions(wavFile: string): LaunchOptions {
  return buildLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${wavFile}`,
  ])
}
