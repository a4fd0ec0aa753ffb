import { PROCESSING_STAGES } from '@scorelark/client-core'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { Icon } from '../../components/Icon'
import { List } from '../../components/List'
import { ListRow } from '../../components/ListRow'
import { useTheme } from '../../theme'

export type Stage = (typeof PROCESSING_STAGES)[number]

export function StageList({ currentStage, isPaused }: { currentStage: Stage; isPaused: boolean }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const currentIndex = PROCESSING_STAGES.indexOf(currentStage)

  function renderIndicator(index: number) {
    if (index < currentIndex || currentStage === 'ready')
      return <Icon icon={CircleCheck} color="success" />
    if (index > currentIndex) return <Icon icon={Circle} color="border" />
    if (isPaused) return <Icon icon={CirclePause} color="warning" />
    return <ActivityIndicator aria-hidden color={colors.primary} />
  }

  return (
    <List>
      {PROCESSING_STAGES.map((stage, index) => (
        <ListRow
          key={stage}
          title={t(`processing.stages.${stage}`)}
          leading={renderIndicator(index)}
        />
      ))}
    </List>
  )
}
