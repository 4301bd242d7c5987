import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics'
import { createElement } from 'react'
import { Platform } from 'react-native'
import { toast } from 'sonner-native'
import { announceToast } from '@/components/ui/access/Announcer'
import type { IconName } from '@/components/ui/Icon'
import { OfferToast } from '@/components/ui/OfferToast'

export interface Action {
  label: string
  /** Stands for the label on a narrow screen. */
  icon?: IconName
  onClick: () => void
  /** Told when the offer has gone without being taken. */
  onLapse?: () => void
}

const LONG_MS = 8000

// On Android an impact would vibrate even with touch feedback turned off.
const tick = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light)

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
  toast.custom(createElement(OfferToast, { message, ...button, onPress }), {
    duration: LONG_MS,
    onDismiss: lapse,
    onAutoClose: lapse,
  })
}

export function notifyDone(message: string, action?: Action) {
  // An earlier Undo must not outlive what was done after it.
  toast.dismiss()
  if (action) offer(message, action)
  else toast.success(message)
  announceToast(message)
  tick().catch(() => undefined)
}

export function notifyFailed(message: string, action?: Action) {
  // An offer that is merely pushed out would not be told.
  toast.dismiss()
  if (action) offer(message, action)
  else toast.error(message, { duration: LONG_MS })
  announceToast(message)
}
