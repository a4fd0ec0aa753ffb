import { CircleCheck } from 'lucide-react'
import { useEffect } from 'react'
import { createPortal } from 'react-dom'
import { create } from 'zustand'
import './Toaster.css'

const TOAST_DURATION_MS = 5000

const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }))

/** Confirms a completed action. Errors belong beside the control that caused them. */
export function showToast(message: string) {
  useToastStore.setState({ toast: { message } })
}

export function Toaster() {
  const toast = useToastStore((state) => state.toast)

  useEffect(() => {
    if (!toast) return
    const timeout = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [toast])

  // The top-layer attribute keeps the live region audible while a modal hides the page.
  return createPortal(
    <div className="toaster" role="status" data-react-aria-top-layer>
      {toast && (
        <p className="toaster__toast">
          <CircleCheck size={18} />
          {toast.message}
        </p>
      )}
    </div>,
    document.body
  )
}
