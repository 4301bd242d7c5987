import * as Layer from 'effect/Layer'
import { getRandomValues } from 'expo-crypto'
import { v4 } from 'uuid'
import { Ids } from '@/services/ids/ids'

// Browsers offer randomUUID over https only, and getRandomValues everywhere.
export const DeviceIds = Layer.succeed(Ids, {
  next: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
})
