import * as Layer from 'effect/Layer'
import { DeviceKeyValue } from '@/services/store/device-key-value'
import { KeyValueRepository } from '@/services/store/key-value-repository'

export const DeviceRepository = Layer.provideMerge(
  KeyValueRepository,
  DeviceKeyValue
)
