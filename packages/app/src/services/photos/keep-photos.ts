import * as Effect from 'effect/Effect'
import * as Fiber from 'effect/Fiber'
import { holdPhotos } from '@/services/backup/held-photos'

/** Holds photos from now on, beyond any one use case. Gives how to let go. */
export const keepPhotos = (names: readonly string[]) =>
  Fiber.interrupt(
    Effect.runFork(
      holdPhotos((held) => {
        for (const name of names) held.add(name)
        return Effect.never
      })
    )
  )
