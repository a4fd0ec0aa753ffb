import { bindChoice, type Choice } from '../choice'
import { listPartCorrections } from '../editor/partCorrections'
import { listScoreCorrections, type Correction } from '../editor/scoreCorrections'
import { getPartColor } from '../parts'
import { selectScore } from '../session/state'
import { useScoreSession, useScoreState } from './useScoreSession'

export const MAX_COMPOSER_LENGTH = 80

export interface Corrections {
  scoreChoices: Choice[]
  parts: { id: string; name: string; color: string; choices: Choice[] }[]
  composer: string
  /** Resolves to any error message, which is also shown as the editor's notice. */
  setComposer(text: string): Promise<string | null>
}

export function useCorrections(): Corrections {
  const { editor } = useScoreSession()
  const score = useScoreState(selectScore)
  const { revision } = score
  const bindCorrection = (correction: Correction) =>
    bindChoice(correction, (operation) => void editor.applyCorrection(operation))
  return {
    scoreChoices: listScoreCorrections(revision).map(bindCorrection),
    parts: revision.parts.map((part) => ({
      id: part.id,
      name: part.displayName,
      color: getPartColor(score, part),
      choices: listPartCorrections(score, part).map(bindCorrection),
    })),
    composer: revision.composer,
    async setComposer(text) {
      const composer = text.trim()
      if (composer === revision.composer) return null
      return editor.applyCorrection({ type: 'setComposer', composer })
    },
  }
}
