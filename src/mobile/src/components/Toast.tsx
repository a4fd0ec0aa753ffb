import { radii, spacing } from '@scorelark/client-core'
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles } from '../theme'
import { AppText } from './AppText'

const TOAST_DURATION_MS = 4000
/** Keeps the toast above a screen's bottom controls. */
const BOTTOM_OFFSET = 140

type ShowToast = (message: string) => void

const ToastContext = createContext<ShowToast | null>(null)

export function useToast(): ShowToast {
  const showToast = use(ToastContext)
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor')
  return showToast
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null)
  const showToast = useCallback((message: string) => setToast({ message }), [])

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}>
          <View role="status" style={styles.toast}>
            <AppText variant="secondaryStrong" color="background" align="center">
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  )
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
}))
