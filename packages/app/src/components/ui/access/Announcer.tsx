import { AccessibilityInfo, Platform } from 'react-native'

export const Announcer = () => null

/** Android reads a toast by itself, since each one is a live region. */
export function announceToast(message: string) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message)
}
