import type { ReactNode } from 'react'

export interface OverlayProps {
  label: string
  onClose: () => void
  children: ReactNode
}
