import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication'
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture'
import { Platform } from 'react-native'
import { errand } from '@/services/lock/errand'
import { OwnerCheck } from '@/services/lock/owner-check'

async function ask(promptMessage: string) {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE)
    return 'unprotected'
  const { success } = await errand(() => authenticateAsync({ promptMessage }))
  return success ? 'owner' : 'refused'
}

function hidePreview(isHidden: boolean) {
  if (Platform.OS === 'ios') {
    return isHidden
      ? enableAppSwitcherProtectionAsync(1)
      : disableAppSwitcherProtectionAsync()
  }
  // Android blanks the preview of a window that refuses screenshots.
  return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync()
}

export const DeviceOwnerCheck = Layer.succeed(OwnerCheck, {
  ask: (prompt) =>
    Effect.orElseSucceed(
      Effect.tryPromise(() => ask(prompt)),
      () => 'refused' as const
    ),
  hidePreview: (isHidden) =>
    Effect.ignore(Effect.tryPromise(() => hidePreview(isHidden))),
})
