import * as Deferred from 'effect/Deferred'
import * as Effect from 'effect/Effect'
import { useEffect, useRef, useState } from 'react'
import type { UseCase } from '@/contexts/ServicesContext'
import { useCommand } from '@/hooks/useCommand'
import { useSingleStart } from '@/hooks/useSingleStart'
import type { OnProgress } from '@/services/backup/progress'

export interface Progress {
  /** From 0 to 1. At 1 the work is being stored, and can't be cancelled. */
  share: number
  cancel: () => void
}

interface Options<Result> {
  onDone: (result: Result) => void
  onFail: (message: string, error: unknown) => void
  onCancel?: () => void
}

const CANCELLED = new Error('Cancelled')

/** A command that reports its progress. Leaving the screen cancels it. */
export function useLongCommand<Result>(
  command: (onProgress: OnProgress) => UseCase<Result>,
  { onDone, onFail, onCancel }: Options<Result>
) {
  const [share, setShare] = useState<number>()
  const stop = useRef<() => void>(undefined)
  useEffect(() => () => stop.current?.(), [])

  const cancellable = () => {
    setShare(undefined)
    const cancelled = Deferred.makeUnsafe<never, Error>()
    stop.current = () => Deferred.doneUnsafe(cancelled, Effect.fail(CANCELLED))
    const work = command((done) => {
      if (done === 1) stop.current = undefined
      setShare(done)
    })
    return Effect.raceFirst(work, Deferred.await(cancelled))
  }
  const mutation = useCommand(cancellable, {
    onDone,
    onFail: (message, error) =>
      error === CANCELLED ? onCancel?.() : onFail(message, error),
  })

  const start = useSingleStart(mutation)
  const progress: Progress | undefined =
    mutation.isPending && share !== undefined
      ? { share, cancel: () => stop.current?.() }
      : undefined
  return { start, progress }
}
