import type { Plan } from '@fanleaf/shared/diary/plan-change'
import { FORMAT_VERSION } from '@fanleaf/shared/diary/schema'
import { SERIES_NAMES } from '@fanleaf/shared/diary/series'
import * as Effect from 'effect/Effect'
import { openElsewhere } from '@/services/store/attempts'
import { type Batch, newBatch } from '@/services/store/batch'
import { findGarbage } from '@/services/store/find-garbage'
import { ROOT_KEY } from '@/services/store/format'
import type { KeyValueStore } from '@/services/store/key-value'
import { type SeriesReader, seriesReader } from '@/services/store/read-series'
import type { State } from '@/services/store/state'
import { progressOf } from '@/services/store/write-series'
import { writeState } from '@/services/store/write-state'

const rootNaming = (top: string) =>
  JSON.stringify({ format: FORMAT_VERSION, top })

const clearsASeries = (plan: Plan) =>
  SERIES_NAMES.some((name) =>
    [...plan[name].values()].some(({ clear }) => clear)
  )

/**
 * A loaded diary, with its commits and their clean-up. Once `isHeld` is false
 * another tab may have written, and this one touches storage no more.
 */
export function openDiary(
  storage: KeyValueStore,
  loaded: State,
  isHeld: () => boolean
) {
  const reader = seriesReader(storage)
  let state = loaded
  let readers = 0
  let garbage: string[] = []

  // Waits for reads, which may need an earlier state's values. What a failure
  // leaves behind, the next launch finds.
  const discard = (keys: readonly string[]) =>
    Effect.suspend(() => {
      garbage = garbage.concat(keys)
      return readers > 0 || garbage.length === 0 || !isHeld()
        ? Effect.void
        : Effect.ignore(storage.remove(garbage.splice(0)))
    })

  const sweep = Effect.suspend(() => findGarbage(storage, reader, state)).pipe(
    Effect.flatMap(discard),
    Effect.ignore
  )

  // A failed write may have happened, and reading back proves nothing: iOS
  // answers from memory. So the values of both states stay until the old root
  // has been put back.
  const writeRoot = Effect.fnUntraced(function* (top: string, batch: Batch) {
    const before = state.refs
      ? Effect.succeed(rootNaming(state.refs.top))
      : yield* Effect.exit(storage.get(ROOT_KEY))
    const undo = Effect.gen(function* () {
      const root = yield* before
      if (!isHeld()) return
      yield* root === undefined
        ? storage.remove([ROOT_KEY])
        : storage.set(ROOT_KEY, root)
      yield* discard(batch.added)
    })
    if (!isHeld()) yield* openElsewhere()
    yield* Effect.tapError(storage.set(ROOT_KEY, rootNaming(top)), () =>
      Effect.ignore(undo)
    )
  })

  return {
    state: () => state,
    isHeld,
    sweep,
    /** Reads one state to the end, whatever is committed meanwhile. */
    read: <A, E>(
      from: (state: State, reader: SeriesReader) => Effect.Effect<A, E>
    ) =>
      Effect.acquireUseRelease(
        Effect.sync(() => readers++),
        () => from(state, reader),
        () => {
          readers--
          return discard([])
        }
      ),
    commit: Effect.fnUntraced(function* (
      plan: Plan,
      onProgress?: (share: number) => void
    ) {
      const batch = newBatch(storage, progressOf(plan, onProgress))
      const next = yield* Effect.tapError(
        writeState({ batch, reader }, state, plan),
        () => discard(batch.added)
      )
      yield* writeRoot(next.refs.top, batch)
      state = next
      yield* clearsASeries(plan) ? sweep : discard(batch.retired)
    }),
  }
}
export type OpenDiary = ReturnType<typeof openDiary>
