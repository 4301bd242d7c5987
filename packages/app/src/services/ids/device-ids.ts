import * as Layer from 'effect/Layer'
import { randomUUID } from 'expo-crypto'
import { Ids } from '@/services/ids/ids'

export const DeviceIds = Layer.succeed(Ids, { next: randomUUID })
