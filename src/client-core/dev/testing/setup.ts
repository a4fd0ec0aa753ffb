import fc from 'fast-check'
import { initI18n } from '../../src/i18n/init'
import { scoreText } from '../../src/score/text'

initI18n({ score: scoreText })
fc.configureGlobal({ seed: 1 })
