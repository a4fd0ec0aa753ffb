import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test'
import { createAccount } from '../support/accounts'
import type { ClipName } from '../support/clips'
import { createReadyTranscription, getCurrentRevision } from '../support/transcriptions'
import { signIn, waitForNotation } from './app'

/** Given to the engine, so that the measures do not depend on its detection. */
const CLIP_RHYTHMS: Record<ClipName, { timeSignature: string; tempoBpm?: number }> = {
  amazing_grace: { timeSignature: '3/4' },
  greensleeves: { timeSignature: '3/4' },
  ode_to_joy: { timeSignature: '4/4', tempoBpm: 108 },
  when_the_saints: { timeSignature: '4/4', tempoBpm: 126 },
}

export async function createScore(clip: ClipName) {
  const account = await createAccount('pro')
  const { id } = await createReadyTranscription(account, clip, CLIP_RHYTHMS[clip])
  return { account, clip, id, revision: await getCurrentRevision(account, id) }
}

export type TestScore = Awaited<ReturnType<typeof createScore>>

export async function openScore(page: Page, { account, clip }: TestScore): Promise<void> {
  await signIn(page, account)
  await page.getByRole('button', { name: clip }).first().click()
  await waitForNotation(page)
}

export function getNotation(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Sheet music"]')
}

export function selectView(page: Page, name: 'Notation' | 'TAB' | 'Piano Roll'): Promise<void> {
  return page.getByRole('tab', { name }).click()
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await expect(locator).toBeAttached()
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect()
    return { x: x + width / 2, y: y + height / 2 }
  })
}

export async function getMeasureNumber(page: Page): Promise<number> {
  const text = await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuetext')
  return Number(text?.split('measure ')[1])
}
