import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect } from '@playwright/test'
import { DATA_DIRECTORY } from './stack'

const MAIL_DIRECTORY = join(DATA_DIRECTORY, 'mail')

function findLatestMail(recipient: string, pattern: RegExp): string | undefined {
  return readdirSync(MAIL_DIRECTORY)
    .filter((name) => name.endsWith(`-${recipient}.eml`))
    .sort()
    .map((name) => readFileSync(join(MAIL_DIRECTORY, name), 'utf8'))
    .findLast((message) => pattern.test(message))
}

/** Returns the raw text of the latest message to `recipient` that matches `pattern`. */
export async function waitForMail(recipient: string, pattern: RegExp): Promise<string> {
  await expect.poll(() => findLatestMail(recipient, pattern)).toBeDefined()
  return findLatestMail(recipient, pattern)!
}
