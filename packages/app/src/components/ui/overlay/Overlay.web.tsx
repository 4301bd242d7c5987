import { useEffect, useState } from 'react'
import { Modal } from 'react-native'
import { recoverFocus } from '@/components/ui/access/focus'
import type { OverlayProps } from '@/components/ui/overlay/overlay-props'

export { Fragment as OverlayHost } from 'react'

/** In a browser, Modal keeps the focus inside and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const [covered] = useState(() => document.querySelector('[role=dialog]'))
  useEffect(() => {
    covered?.toggleAttribute('inert', true)
    return () => {
      covered?.toggleAttribute('inert', false)
      // Modal loses track of its opener when a field inside takes the focus first.
      recoverFocus()
    }
  }, [covered])
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
