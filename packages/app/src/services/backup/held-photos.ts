import * as Effect from 'effect/Effect'
import { listUndoPhotos } from '@/services/backup/undo-files'
import { readFoundNames } from '@/services/recovery/found-photos'

const holds = new Set<ReadonlySet<string>>()

/** Keeps the names that `use` adds from the sweep, until it ends. */
export const holdPhotos = <A, E, R>(
  use: (held: Set<string>) => Effect.Effect<A, E, R>
) =>
  Effect.acquireUseRelease(
    Effect.sync(() => {
      const held = new Set<string>()
      holds.add(held)
      return held
    }),
    use,
    (held) => Effect.sync(() => holds.delete(held))
  )

/**
 * The photos that a sweep must leave: those of a restore under way, of every
 * pending undo, and those that a recovery found. A commit moves names between
 * this and the photos in use, so ask both before and after those. If it fails,
 * sweep nothing.
 */
export const listHeldPhotos = Effect.gen(function* () {
  const restoring = [...holds].flatMap((held) => [...held])
  return new Set([
    ...restoring,
    ...(yield* listUndoPhotos),
    ...(yield* readFoundNames),
  ])
})
