import { spacing } from '@scorelark/client-core'
import { MAX_COMPOSER_LENGTH, useCorrections, type Choice } from '@scorelark/client-core/score'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { BottomSheet } from '../../components/BottomSheet'
import { Icon } from '../../components/Icon'
import { List } from '../../components/List'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { ChoiceChips } from '../viewer/ChoiceChips'
import type { SheetProps } from '../viewer/SheetProps'
import { ValueField } from './ValueField'

export function CorrectionsSheet(props: SheetProps) {
  const { t } = useTranslation('score')
  return (
    <BottomSheet isFullHeight title={t('corrections.title')} {...props}>
      <CorrectionSections onSelected={props.onClose} />
    </BottomSheet>
  )
}

function CorrectionSections({ onSelected }: { onSelected: () => void }) {
  const { t } = useTranslation('score')
  const { scoreChoices, parts, composer, setComposer } = useCorrections()
  const sections = [
    { id: 'score', name: t('corrections.wholeScore'), choices: scoreChoices },
    ...parts,
  ]
  return (
    <>
      {sections
        .filter(({ choices }) => choices.length > 0)
        .map(({ id, name, choices }) => (
          <Section key={id} title={name}>
            <List role="group" label={name}>
              {choices.map((choice) => (
                <CorrectionRow key={choice.id} choice={choice} onSelected={onSelected} />
              ))}
            </List>
          </Section>
        ))}
      <ValueField
        label={t('corrections.composer')}
        value={composer}
        maxLength={MAX_COMPOSER_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onCommit={setComposer}
      />
    </>
  )
}

function CorrectionRow({ choice, onSelected }: { choice: Choice; onSelected: () => void }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const value = (
    <>
      <AppText color="textMuted" align="right" style={styles.value}>
        {choice.valueLabel}
      </AppText>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
    </>
  )
  return (
    <>
      <ListRow title={choice.title} trailing={value} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && (
        <View style={styles.options}>
          <ChoiceChips choice={choice} onSelected={onSelected} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  value: { maxWidth: '50%' },
  options: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
