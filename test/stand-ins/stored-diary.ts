import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { DiaryRepository } from '@/services/diary/repository'
import { KeyValueRepository } from '@/services/store/key-value-repository'
import { memoryKeyValue } from './memory-key-value'

export const repositoryOf = (layer) =>
  Effect.runSync(Effect.provide(DiaryRepository, layer))

/** The real repository, as after a launch on these stored values. */
export function launch(values = new Map()) {
  const storage = memoryKeyValue(values)
  const layer = Layer.provide(KeyValueRepository, storage.layer)
  return { ...storage, repository: repositoryOf(layer) }
}

/** The keys and texts that hold a diary, as a Map. */
export async function valuesOf(diary) {
  const { repository, values } = launch()
  await Effect.runPromise(repository.replaceAll(diary))
  return values
}
