import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import type { DraftPhoto } from '@fanleaf/shared/photo/draft'
import * as Effect from 'effect/Effect'
import { useEffect, useRef } from 'react'
import { useRun } from '@/contexts/ServicesContext'
import type { Form } from '@/hooks/useForm'
import { keepPhotos } from '@/services/photos/keep-photos'
import { sweepPhotos } from '@/services/photos/sweep-photos'

type Photos = readonly DraftPhoto[]

/** Edits a form's photos. Those that were not saved go when the form closes. */
export function useDraftPhotos(form: Form<EntryDraft>) {
  const run = useRun()
  // Photos arrive one by one, while the grower may be editing earlier ones.
  const latest = useRef<Photos>([])
  const holds = useRef<Effect.Effect<void>[]>(undefined)

  useEffect(() => {
    const own: Effect.Effect<void>[] = []
    holds.current = own
    return () => {
      holds.current = undefined
      if (own.length > 0) void run(Effect.andThen(Effect.all(own), sweepPhotos))
    }
  }, [run])

  function change(edit: (photos: Photos) => Photos) {
    const photos = edit(latest.current)
    latest.current = photos
    form.patch({ photos: photos.length > 0 ? photos : undefined })
  }

  return {
    add(added: Photos) {
      // A photo that arrives after the form has closed is left to the next sweep.
      holds.current?.push(keepPhotos(added.map(({ name }) => name)))
      change((photos) => [...photos, ...added])
    },
    put: (photo: DraftPhoto) =>
      change((photos) =>
        photos.map((old) => (old.name === photo.name ? photo : old))
      ),
    remove: (photo: DraftPhoto) =>
      change((photos) => photos.filter(({ name }) => name !== photo.name)),
  }
}
