import i18next from 'i18next'
import scoreText from './locales/en.json'

declare module 'i18next' {
  interface ResourceNamespaceMap {
    score: typeof scoreText
  }
}

/** Translates a key of the `score` namespace outside React components. */
export const t = i18next.getFixedT(null, 'score')

export { scoreText }
