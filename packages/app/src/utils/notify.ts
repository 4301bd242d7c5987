import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'
import { showToast } from '@/components/ui/toast'
import type { Action } from '@/components/ui/toast/show-toast'

export type { Action }

// On Android an impact would vibrate even with touch feedback turned off.
const tick = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light)

export function notifyDone(message: string, action?: Action) {
  showToast('done', message, action)
  tick().catch(() => undefined)
}

export const notifyFailed = (message: string, action?: Action) =>
  showToast('failed', message, action)
