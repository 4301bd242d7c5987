import { toast } from 'sonner-native'
import { announceToast } from '@/components/ui/access/Announcer'
import type { IconName } from '@/components/ui/Icon'
import { OfferToast } from '@/components/ui/toast/OfferToast'

export interface Action {
  label: string
  /** Stands for the label on a narrow screen. */
  icon?: IconName
  onClick: () => void
  /** Told when the offer has gone without being taken. */
  onLapse?: () => void
}

const LONG_MS = 8000

function offer(message: string, { onClick, onLapse, ...button }: Action) {
  // A toast that is fading out can still be pressed.
  let isOpen = true
  const lapse = () => {
    if (isOpen) onLapse?.()
    isOpen = false
  }
  const onPress = () => {
    if (!isOpen) return
    isOpen = false
    toast.dismiss()
    onClick()
  }
  toast.custom(<OfferToast message={message} onPress={onPress} {...button} />, {
    duration: LONG_MS,
    onDismiss: lapse,
    onAutoClose: lapse,
  })
}

export function showToast(
  outcome: 'done' | 'failed',
  message: string,
  action?: Action
) {
  // An earlier Undo must not outlive what was done after it, and an offer that
  // is merely pushed out would not be told.
  toast.dismiss()
  if (action) offer(message, action)
  else if (outcome === 'done') toast.success(message)
  else toast.error(message, { duration: LONG_MS })
  announceToast(message)
}
