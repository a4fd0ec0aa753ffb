import { spacing } from '@scorelark/client-core'
import { groupOptions, type Choice } from '@scorelark/client-core/score'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { ChipGroup } from '../../components/ChipGroup'

interface ChoiceChipsProps {
  choice: Choice
  showsTitle?: boolean
  onSelected?: () => void
}

export function ChoiceChips({ choice, showsTitle, onSelected }: ChoiceChipsProps) {
  const defaultTitle = showsTitle ? choice.title : undefined
  return (
    <View style={styles.groups}>
      {groupOptions(choice).map(({ title = defaultTitle, options }) => (
        <View key={options[0].id} style={styles.group}>
          {title !== undefined && <AppText variant="secondaryStrong">{title}</AppText>}
          <ChipGroup
            label={title ?? choice.title}
            options={options.map((option) => ({ label: option.label, value: option }))}
            value={options.find((option) => option.isSelected)}
            onChange={(option) => {
              option?.select()
              onSelected?.()
            }}
          />
        </View>
      ))}
      {choice.hint !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {choice.hint}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ groups: { gap: spacing.md }, group: { gap: spacing.xs } })
