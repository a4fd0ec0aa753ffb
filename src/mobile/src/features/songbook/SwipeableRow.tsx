import { spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import { useRef, useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { createStyles, stateStyles, useTheme, type Tone } from '../../theme'

export interface SwipeAction {
  label: string
  icon: LucideIcon
  tone: Tone
  onPress: () => void
}

interface SwipeableRowProps {
  actions: SwipeAction[]
  onPress: () => void
  children: ReactNode
}

/** A swipe or a long press reveals `actions`; a screen reader gets them as custom actions. */
export function SwipeableRow({ actions, onPress, children }: SwipeableRowProps) {
  const styles = useStyles()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isOpen, setIsOpen] = useState(false)
  const closeActions = () => swipeableRef.current?.close()
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <View aria-hidden={!isOpen} style={styles.actions}>
          {actions.map((action) => (
            <ActionButton key={action.label} action={action} onDone={closeActions} />
          ))}
        </View>
      )}
    >
      <Pressable
        role="button"
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        // A tap on an open row only closes it.
        onPress={isOpen ? undefined : onPress}
        onLongPress={() => swipeableRef.current?.openRight()}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    </Swipeable>
  )
}

function ActionButton({ action, onDone }: { action: SwipeAction; onDone: () => void }) {
  const styles = useStyles()
  const backgroundColor = useTheme().colors[action.tone]
  return (
    <Pressable
      role="button"
      onPress={() => {
        action.onPress()
        onDone()
      }}
      style={({ pressed }) => [styles.action, { backgroundColor }, pressed && stateStyles.pressed]}
    >
      <Icon icon={action.icon} color="onPrimary" />
      <AppText variant="captionStrong" color="onPrimary">
        {action.label}
      </AppText>
    </Pressable>
  )
}

const useStyles = createStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.primaryTint },
  actions: { flexDirection: 'row' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 80,
    paddingHorizontal: spacing.sm,
  },
}))
