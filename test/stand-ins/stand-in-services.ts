import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { Ids } from '@/services/ids/ids'
import { OwnerCheck } from '@/services/lock/owner-check'
import { memoryCatalogue } from './memory-catalogue'
import { memoryFileExchange, memoryFileStore } from './memory-files'
import { memoryKeyValue } from './memory-key-value'
import { memoryPhotoPicker } from './memory-photo-picker'
import { memoryRepository } from './memory-repository'

function countingIds() {
  let count = 0
  const next = () => `id-${String(++count).padStart(4, '0')}`
  return { layer: Layer.succeed(Ids, { next }) }
}

const presentOwner = () => ({
  layer: Layer.succeed(OwnerCheck, {
    ask: () => Effect.succeed('owner'),
    hidePreview: () => Effect.void,
  }),
})

/**
 * A stand-in for every port of the app, by name, and `layer`, which provides
 * them all. `files` maps paths such as `photos/a.jpg` to their content.
 */
export function standInServices({ diary, files }: any = {}) {
  const standIns = {
    repository: memoryRepository(diary),
    fileStore: memoryFileStore(files),
    fileExchange: memoryFileExchange(),
    catalogue: memoryCatalogue(),
    ids: countingIds(),
    photoPicker: memoryPhotoPicker(),
    ownerCheck: presentOwner(),
    keyValue: memoryKeyValue(),
  }
  const layers = Object.values(standIns).map(({ layer }) => layer)
  return { ...standIns, layer: Layer.mergeAll(...layers) }
}
