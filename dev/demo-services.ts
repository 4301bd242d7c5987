import { memoryKeyValue } from '@test/stand-ins/memory-key-value'
import { memoryRepository } from '@test/stand-ins/memory-repository'
import * as Layer from 'effect/Layer'
import { DeviceFileExchange } from '@/services/files/device-file-exchange'
import { DeviceIds } from '@/services/ids/device-ids'
import { DeviceOwnerCheck } from '@/services/lock/device-owner-check'
import { DevicePhotoPicker } from '@/services/photos/device-photo-picker'
import { BundledCatalogue } from '@/services/strains/bundled-catalogue'
import { demoFileStore } from './demo-file-store'
import { sampleDiary } from './sample/diary'
import { withSampleHarvests } from './sample/harvests'
import { withSamplePhotos } from './sample/photos'

/** Whatever stores is in memory, so the demo never touches a real diary. */
export function demoServices() {
  const now = new Date()
  const { diary, files } = withSamplePhotos(
    withSampleHarvests(sampleDiary(now)),
    now
  )
  return Layer.mergeAll(
    memoryRepository(diary).layer,
    memoryKeyValue().layer,
    demoFileStore(files),
    BundledCatalogue,
    DeviceFileExchange,
    DevicePhotoPicker,
    DeviceOwnerCheck,
    DeviceIds
  )
}
