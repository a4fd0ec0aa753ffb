import { initI18n } from '@scorelark/client-core'
import { scoreText } from '@scorelark/client-core/score'
import mobileText from './locales/en.json'

declare module 'i18next' {
  interface ResourceNamespaceMap {
    mobile: typeof mobileText
  }
}

initI18n({ mobile: mobileText, score: scoreText })
