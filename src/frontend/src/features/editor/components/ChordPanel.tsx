import { MAX_CHORD_LENGTH, useChordEditor, useScoreSession } from '@scorelark/client-core/score'
import { ChevronLeft, ChevronRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { PanelSection } from '@/features/viewer/components/PanelSection'
import { DraftField } from './DraftField'

export function ChordPanel() {
  const { t } = useTranslation(['score', 'browser'])
  const { symbol, positionLabel, setSymbol, moveCursor } = useChordEditor()
  const { transport } = useScoreSession()
  return (
    <PanelSection>
      <div className="selection-summary" data-tone="primary">
        <IconButton
          icon={ChevronLeft}
          label={t('chords.previousBeat')}
          onPress={() => moveCursor(-1)}
        />
        <p className="grow tabular" role="status">
          <strong>{positionLabel}</strong>
          {t('browser:editor.chordAdvance')}
        </p>
        <IconButton
          icon={ChevronRight}
          label={t('chords.nextBeat')}
          onPress={() => moveCursor(1)}
        />
      </div>
      <DraftField
        label={t('chords.title')}
        hint={t('chords.hint')}
        maxLength={MAX_CHORD_LENGTH}
        spellCheck="false"
        value={symbol}
        // The field edits the beat at the cursor, which must not advance while the user types.
        onFocus={() => transport.pause()}
        onCommit={setSymbol}
        onAdvance={() => moveCursor(1)}
      />
    </PanelSection>
  )
}
