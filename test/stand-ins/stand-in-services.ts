import * as Layer from 'effect/Layer'
import { Ids } from '@/services/ids/ids'
import { memoryFileExchange, memoryFileStore } from './memory-files'
import { memoryKeyValue } from './memory-key-value'
import { memoryRepository } from './memory-repository'

function countingIds() {
  let count = 0
  const next = () => `id-${String(++count).padStart(4, '0')}`
  return { layer: Layer.succeed(Ids, { next }) }
}

/**
 * A stand-in for every port of the app, by name, and `layer`, which provides
 * them all. `files` maps paths such as `photos/a.jpg` to their content.
 */
export function standInServices({ diary, files }: any = {}) {
  const standIns = {
    repository: memoryRepository(diary),
    fileStore: memoryFileStore(files),
    fileExchange: memoryFileExchange(),
    ids: countingIds(),
    keyValue: memoryKeyValue(),
  }
  const layers = Object.values(standIns).map(({ layer }) => layer)
  return { ...standIns, layer: Layer.mergeAll(...layers) }
}
