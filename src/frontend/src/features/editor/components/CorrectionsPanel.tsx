import { MAX_COMPOSER_LENGTH, useCorrections } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { ColorDot } from '@/components/ColorDot'
import { Disclosure } from '@/components/Disclosure'
import { ChoiceMenus } from '@/features/viewer/components/ChoiceMenu'
import { PanelSection } from '@/features/viewer/components/PanelSection'
import { DraftField } from './DraftField'

export function CorrectionsPanel() {
  const { t } = useTranslation('score')
  const { scoreChoices, parts, composer, setComposer } = useCorrections()
  return (
    <>
      <PanelSection title={t('corrections.wholeScore')}>
        <ChoiceMenus choices={scoreChoices} />
        <DraftField
          label={t('corrections.composer')}
          maxLength={MAX_COMPOSER_LENGTH}
          value={composer}
          onCommit={setComposer}
        />
      </PanelSection>
      <PanelSection title={t('mixer.title')}>
        <div>
          {parts.map(({ id, name, color, choices }) => (
            <Disclosure
              key={id}
              title={
                <>
                  <ColorDot color={color} />
                  {name}
                </>
              }
            >
              <ChoiceMenus choices={choices} />
            </Disclosure>
          ))}
        </div>
      </PanelSection>
    </>
  )
}
