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
  setComposer(text: string): void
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
    setComposer(text) {
      const composer = text.trim()
      if (composer !== revision.composer)
        void editor.applyCorrection({ type: 'setComposer', composer })
    },
  }
}
