import { type Moment, momentAt } from '@fanleaf/shared/calendar/moment'
import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import {
  type DraftPhoto,
  MAX_PHOTOS_AT_ONCE,
} from '@fanleaf/shared/photo/draft'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { Platform } from 'react-native'
import { type UseCase, useRun } from '@/contexts/ServicesContext'
import type { Form } from '@/hooks/useForm'
import { addPendingPhotos, addPhotos } from '@/services/photos/add-photos'
import { getParkedDraft } from '@/services/photos/parked-draft'
import { PhotoError, type PhotoSource } from '@/services/photos/photo-picker'
import type { Intake, LeftOut } from '@/services/photos/store-pictures'
import type { NewEntryParams } from '@/utils/entry-routes'
import { spoken } from '@/utils/join'

export interface Refusal {
  reason: PhotoError['reason'] | 'notPictures' | 'tooMany' | 'notStored'
  names?: string
}

function refusalsOf({ unreadable, wereTooMany }: LeftOut) {
  const names = spoken(...unreadable)
  const refusals: Refusal[] = wereTooMany ? [{ reason: 'tooMany' }] : []
  if (unreadable.length > 0)
    refusals.push({ reason: names ? 'notPictures' : 'notAPicture', names })
  return refusals
}

/** Brings photos into a form, also those picked while Android ended the app. */
export function usePhotoPicking(
  form: Form<EntryDraft>,
  add: (photos: readonly DraftPhoto[]) => void
) {
  const run = useRun()
  const { growId, plantId, type } = useLocalSearchParams<NewEntryParams>()
  const [refusals, setRefusals] = useState<readonly Refusal[]>([])
  const isPicking = useRef(false)

  async function takeIn(
    { photos, at }: { photos: readonly DraftPhoto[]; at?: Moment },
    fetchPhotos: (intake: Intake) => UseCase<LeftOut>
  ) {
    isPicking.current = true
    setRefusals([])
    const intake: Intake = {
      room: MAX_PHOTOS_AT_ONCE - photos.length,
      // Each photo has its own date, so the form's no longer rules out a plant.
      onStart: () =>
        form.patch({ isAddingPhotos: true, at: momentAt(new Date()) }),
      onPhoto: (photo) => add([{ ...photo, at: photo.at ?? at }]),
    }
    try {
      setRefusals(refusalsOf(await run(fetchPhotos(intake))))
    } catch (error) {
      setRefusals([
        { reason: error instanceof PhotoError ? error.reason : 'notStored' },
      ])
    }
    isPicking.current = false
    form.patch({ isAddingPhotos: undefined })
  }

  const resume = useEffectEvent(async () => {
    const parked = await run(getParkedDraft).catch(() => undefined)
    if (!parked || parked.growId !== growId || isPicking.current) return
    const { photos, ...fields } = parked.fields
    form.patch(fields)
    add(photos)
    await takeIn(parked.fields, addPendingPhotos)
  })
  useEffect(() => {
    if (type === 'photo') void resume()
  }, [type])

  function pick(source: PhotoSource) {
    // Not every browser tells when its file dialog is closed unanswered.
    if (isPicking.current && Platform.OS !== 'web') return
    const { plantIds, at, note, photos = [] } = form.draft
    const fields = { plantIds, at, note, photos }
    void takeIn(fields, (intake) =>
      addPhotos(source, { growId, plantId, fields }, intake)
    )
  }

  return { pick, refusals }
}
