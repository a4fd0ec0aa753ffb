import { spacing } from '@scorelark/client-core'
import { useAudioSourceChoice, useLoop, useMixer, useTransport } from '@scorelark/client-core/score'
import Headphones from 'lucide-react-native/icons/headphones'
import Metronome from 'lucide-react-native/icons/metronome'
import Repeat from 'lucide-react-native/icons/repeat'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { BottomSheet } from '../../components/BottomSheet'
import { ChoiceChips } from './ChoiceChips'
import { LoopBar } from './LoopBar'
import { PartsSheet } from './PartsSheet'
import { PlayButton } from './PlayButton'
import { SeekBar } from './SeekBar'
import { TempoSheet } from './TempoSheet'
import { ToolButton } from './ToolButton'
import { useIsLandscape } from './useIsLandscape'

interface BarProps {
  /** Puts everything on one row, without captions. */
  isCompact: boolean
}

export function TransportBar({ isCompact }: BarProps) {
  const isLandscape = useIsLandscape()
  return (
    <>
      <PlayerErrorBanner />
      <LoopBar />
      {!isCompact && <SeekBar showsTimes style={styles.seekRow} />}
      <View style={[styles.row, isCompact ? styles.compactRow : styles.fullRow]}>
        {isCompact && <PlayButton />}
        {isCompact && <SeekBar showsTimes={isLandscape} style={styles.inlineSeekBar} />}
        <PartsButton isCompact={isCompact} />
        <TempoButton isCompact={isCompact} />
        {!isCompact && <PlayButton isLarge />}
        <LoopButton isCompact={isCompact} />
        <SourceButton isCompact={isCompact} />
      </View>
    </>
  )
}

function PlayerErrorBanner() {
  const { t } = useTranslation('score')
  const { error, dismissError } = useTransport()
  if (error === null) return null
  const action = { label: t('editor.dismiss'), onPress: dismissError }
  return <Banner isFullWidth tone="warning" message={error} action={action} />
}

function PartsButton({ isCompact }: BarProps) {
  const { t } = useTranslation('score')
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const isMixed = useMixer().some(
    (part) => !part.isVisible || [part, ...part.hands].some((channel) => !channel.isAudible)
  )
  return (
    <>
      <ToolButton
        icon={SlidersVertical}
        label={t('mixer.title')}
        caption={isCompact ? undefined : t('mixer.title')}
        isActive={isMixed}
        onPress={() => setIsSheetVisible(true)}
      />
      <PartsSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  )
}

function TempoButton({ isCompact }: BarProps) {
  const { t } = useTranslation('score')
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { speedPercent, hasMetronome, hasCountIn } = useTransport()
  return (
    <>
      <ToolButton
        icon={Metronome}
        label={t('transport.tempo')}
        caption={isCompact ? undefined : t('percent', { value: speedPercent })}
        isActive={speedPercent !== 100 || hasMetronome || hasCountIn}
        onPress={() => setIsSheetVisible(true)}
      />
      <TempoSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  )
}

function LoopButton({ isCompact }: BarProps) {
  const { t } = useTranslation('score')
  const { loop, toggleLoop } = useLoop()
  return (
    <ToolButton
      role="switch"
      icon={Repeat}
      label={t('loop.title')}
      caption={isCompact ? undefined : t('loop.title')}
      isActive={loop !== null}
      onPress={toggleLoop}
    />
  )
}

/** A view link has no other source, and gets a rewind button in this place. */
function SourceButton({ isCompact }: BarProps) {
  const { t } = useTranslation('score')
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { seek } = useTransport()
  const choice = useAudioSourceChoice()
  const closeSheet = () => setIsSheetVisible(false)
  if (choice.options.length === 1) {
    return (
      <ToolButton
        icon={SkipBack}
        label={t('transport.toStart')}
        caption={isCompact ? undefined : t('transport.toStartShort')}
        onPress={() => seek(0)}
      />
    )
  }
  const playsAudio = !choice.options[0].isSelected
  const caption = playsAudio ? choice.valueLabel : t('sources.short')
  return (
    <>
      <ToolButton
        icon={Headphones}
        label={choice.title}
        caption={isCompact ? undefined : caption}
        isActive={playsAudio}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet title={choice.title} isVisible={isSheetVisible} onClose={closeSheet}>
        <ChoiceChips choice={choice} onSelected={closeSheet} />
      </BottomSheet>
    </>
  )
}

const styles = StyleSheet.create({
  seekRow: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  fullRow: { gap: spacing.xs, paddingBottom: spacing.sm },
  compactRow: { gap: 2, paddingVertical: spacing.xs },
  inlineSeekBar: { flex: 1, paddingHorizontal: spacing.sm },
})
