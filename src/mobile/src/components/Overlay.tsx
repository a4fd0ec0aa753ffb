import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles } from '../theme'

const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) }

interface OverlayProps {
  isVisible: boolean
  label: string
  onClose: () => void
  /** Called once the modal has unmounted. iOS cannot present another modal before that. */
  onClosed?: () => void
  /** Receives the transition's progress, from 0 (closed) to 1 (open). */
  renderContent: (progress: SharedValue<number>) => ReactNode
}

/** The modal, backdrop and keyboard avoidance that sheets and dialogs share. */
export function Overlay(props: OverlayProps) {
  const { isVisible, onClosed } = props
  const [phase, setPhase] = useState<'initial' | 'mounted' | 'closed'>('initial')
  if (isVisible && phase !== 'mounted') setPhase('mounted')

  const isClosing = phase === 'mounted' && !isVisible
  useEffect(() => {
    if (!isClosing) return
    const timer = setTimeout(() => setPhase('closed'), TRANSITION.duration)
    return () => clearTimeout(timer)
  }, [isClosing])

  const notifyClosed = useEffectEvent(() => onClosed?.())
  useEffect(() => {
    if (phase === 'closed') notifyClosed()
  }, [phase])

  return phase === 'mounted' ? <OverlayModal {...props} /> : null
}

function OverlayModal({ isVisible, label, onClose, renderContent }: OverlayProps) {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const progress = useSharedValue(0)
  useEffect(() => progress.set(withTiming(isVisible ? 1 : 0, TRANSITION)), [isVisible, progress])
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, !isVisible && styles.closing, { paddingTop: top }]}
        >
          {renderContent(progress)}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.overlay },
  content: { flex: 1, alignItems: 'center', overflow: 'hidden', pointerEvents: 'box-none' },
  // The second tap of a double tap must not repeat the action that closed the overlay.
  closing: { pointerEvents: 'none' },
}))
