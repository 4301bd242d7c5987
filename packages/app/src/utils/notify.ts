import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics'
import { AccessibilityInfo, Platform } from 'react-native'
import { toast } from 'sonner-native'

interface Action {
  label: string
  onClick: () => void
}

const LONG_MS = 8000

// On Android an impact would vibrate even with touch feedback turned off.
const tick = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light)

export function notifyDone(message: string, action?: Action) {
  toast.success(message, { action, duration: action && LONG_MS })
  AccessibilityInfo.announceForAccessibility(message)
  tick().catch(() => undefined)
}

export function notifyFailed(message: string) {
  toast.error(message, { duration: LONG_MS })
  AccessibilityInfo.announceForAccessibility(message)
}
