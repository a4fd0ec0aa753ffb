import { useNavigation } from '@react-navigation/native'
import FileMusic from 'lucide-react-native/icons/file-music'
import Link from 'lucide-react-native/icons/link'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { OfflineBanner } from '../../components/OfflineBanner'
import { Screen } from '../../components/Screen'
import { SegmentedControl } from '../../components/SegmentedControl'
import type { SourceSelection } from './SourceSelection'

const TABS = [
  { value: 'record', icon: Mic },
  { value: 'upload', icon: FileMusic },
  { value: 'link', icon: Link },
] as const

export type SourceTab = (typeof TABS)[number]['value']

export interface SourceTabsProps {
  value: SourceTab
  onChange: (tab: SourceTab) => void
  /** Disables the tabs that are not selected. */
  isLocked?: boolean
}

interface SourceTabLayoutProps {
  tabs: SourceTabsProps
  /** Enables the Next button. */
  selection?: SourceSelection | null
  /** Replaces the Next button. */
  footer?: ReactNode
  children: ReactNode
}

export function SourceTabLayout({ tabs, selection, footer, children }: SourceTabLayoutProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const title = t('songbook.newTranscription')
  const options = TABS.map((tab) => ({
    ...tab,
    label: t(`source.${tab.value}`),
    isDisabled: tabs.isLocked && tab.value !== tabs.value,
  }))
  const nextButton = (
    <Button
      label={t('actions.next')}
      isDisabled={!selection}
      onPress={() => selection && navigation.navigate('ModeAndInstruments', selection)}
    />
  )
  return (
    <Screen isScrollable title={title} banner={<OfflineBanner />} footer={footer ?? nextButton}>
      <SegmentedControl
        label={title}
        options={options}
        value={tabs.value}
        onChange={tabs.onChange}
      />
      {children}
    </Screen>
  )
}
