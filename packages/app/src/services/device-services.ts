import * as Layer from 'effect/Layer'
import { DeviceFileExchange } from '@/services/files/device-file-exchange'
import { DeviceFileStore } from '@/services/files/device-file-store'
import { DeviceIds } from '@/services/ids/device-ids'
import { DeviceOwnerCheck } from '@/services/lock/device-owner-check'
import { DevicePhotoPicker } from '@/services/photos/device-photo-picker'
import { DeviceRepository } from '@/services/store/device-repository'
import { BundledCatalogue } from '@/services/strains/bundled-catalogue'

export const DeviceServices = Layer.mergeAll(
  BundledCatalogue,
  DeviceFileExchange,
  DevicePhotoPicker,
  DeviceOwnerCheck,
  DeviceFileStore,
  DeviceIds,
  DeviceRepository
)
