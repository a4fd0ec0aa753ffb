import { initI18n } from '@scorelark/client-core'
import { scoreText } from '@scorelark/client-core/score'
import browser from '@/locales/en/browser.json'

declare module 'i18next' {
  interface ResourceNamespaceMap {
    browser: typeof browser
  }
}

initI18n({ browser, score: scoreText })
