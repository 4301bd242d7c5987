import { EMPTY_DIARY, KEY_OF } from '@fanleaf/shared/diary/schema'
import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import {
  memoryFileExchange,
  memoryFileStore,
} from '@test/stand-ins/memory-files'
import { memoryKeyValue } from '@test/stand-ins/memory-key-value'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import * as ManagedRuntime from 'effect/ManagedRuntime'
import { exportFullBackup } from '@/services/backup/export-full-backup'
import { exportJson } from '@/services/backup/export-json'
import { inspectBackup } from '@/services/backup/inspect-backup'
import { DiaryRepository } from '@/services/diary/repository'
import { Ids } from '@/services/ids/ids'
import { KeyValueRepository } from '@/services/store/key-value-repository'

export const quietly = () => {}

export const photoEntry = (name, fields = {}) =>
  anEntry({ id: name, type: 'photo', photoUri: `${name}.jpg`, ...fields })

export const photoFiles = (...names) =>
  Object.fromEntries(
    names.flatMap((name) => [
      [`photos/${name}.jpg`, `photo ${name}`],
      [`thumbnails/${name}.jpg`, `thumbnail ${name}`],
    ])
  )

export const tentDiary = (fields = {}) =>
  aDiary({
    grows: [aGrow()],
    plants: [aPlant()],
    entries: [
      anEntry({ id: 'water', note: 'Blätter hängen 🌱' }),
      photoEntry('a'),
      photoEntry('b'),
    ],
    ...fields,
  })

/** With every list in the order of its keys, for comparing. */
export function sorted(diary) {
  const lists = Object.entries(KEY_OF).map(([name, keyOf]) => [
    name,
    [...diary[name]].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)),
  ])
  return { ...diary, ...Object.fromEntries(lists) }
}

let serial = 0

/** The real store and use cases, over what storage and files hold. */
export function launch(values = new Map(), files = {}) {
  const storage = memoryKeyValue(values)
  const store = memoryFileStore(files)
  const exchange = memoryFileExchange()
  const runtime = ManagedRuntime.make(
    Layer.mergeAll(
      Layer.provideMerge(KeyValueRepository, storage.layer),
      store.layer,
      exchange.layer,
      Layer.succeed(Ids, { next: () => `new-${++serial}` })
    )
  )
  const run = (effect) => runtime.runPromise(effect)
  const repository = (use) => run(DiaryRepository.use(use))
  const sentBy = (effect) => run(effect).then(() => exchange.sent.at(-1).bytes)
  const inspection = (content) => {
    exchange.offer('backup', content)
    return inspectBackup(quietly)
  }
  const diary = () => repository(({ readAll }) => readAll).then(sorted)
  const contents = () =>
    Object.fromEntries([...store.files].map(([path, f]) => [path, f.bytes]))

  return {
    storage,
    store,
    exchange,
    run,
    repository,
    diary,
    contents,
    state: async () => ({ diary: await diary(), files: contents() }),
    failure: (effect) => run(Effect.flip(effect)),
    zip: () => sentBy(exportFullBackup(quietly)),
    json: () => sentBy(exportJson),
    inspect: (content) => run(inspection(content)),
    refusal: (content) => run(Effect.flip(inspection(content))),
    restore: (how, content) =>
      run(Effect.flatMap(inspection(content), (one) => how(one, quietly))),
    /** Interrupts the use case at its first progress above zero. */
    cancelling(start) {
      const cancel = new AbortController()
      const effect = start((share) => share > 0 && cancel.abort())
      return runtime.runPromiseExit(effect, { signal: cancel.signal })
    },
  }
}

export async function aPhone(diary = EMPTY_DIARY, files = {}) {
  const phone = launch(new Map(), files)
  await phone.repository(({ replaceAll }) => replaceAll(diary))
  return phone
}

export const tentPhone = (fields) =>
  aPhone(tentDiary(fields), photoFiles('a', 'b'))
