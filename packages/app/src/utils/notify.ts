import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import { AccessibilityInfo } from 'react-native'
import { toast } from 'sonner-native'

interface Action {
  label: string
  onClick: () => void
}

const LONG_MS = 8000

export function notifyDone(message: string, action?: Action) {
  toast.success(message, { action, duration: action && LONG_MS })
  AccessibilityInfo.announceForAccessibility(message)
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined)
}

export function notifyFailed(message: string) {
  toast.error(message, { duration: LONG_MS })
  AccessibilityInfo.announceForAccessibility(message)
}
