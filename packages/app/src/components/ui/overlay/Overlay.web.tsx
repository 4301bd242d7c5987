import { Modal } from 'react-native'
import type { OverlayProps } from '@/components/ui/overlay/overlay-props'

export { Fragment as OverlayHost } from 'react'

/** In a browser, Modal keeps the focus inside and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
