import type { Moment } from '../calendar/moment'
import { formReader } from '../common/form-reader'
import type { EntryDraft } from '../entry/draft'
import {
  type EntryInput,
  type EntrySurroundings,
  readEntryDraft,
  recipientsOf,
} from '../entry/read-draft'
import { checkEntryFits } from '../entry/rules'

/**
 * Gives an entry for each photo and chosen plant. A problem with a photo's date
 * is named after the photo.
 */
export function readPhotoDraft(
  draft: EntryDraft,
  surroundings: EntrySurroundings,
  now: Moment
) {
  const read = formReader(surroundings.units)
  const chosen = recipientsOf(draft, surroundings.plants)
  const plantIds = chosen.map(({ id }) => id)
  const { photos = [], isAddingPhotos } = draft
  read.check(
    'photos',
    (isAddingPhotos || photos.length === 0) && { code: 'required' }
  )

  const entries = photos.flatMap(({ name, at }): EntryInput[] => {
    const { value = [], problems } = readEntryDraft(
      { ...draft, at, plantIds },
      surroundings,
      now
    )
    for (const [field, problem] of Object.entries(problems))
      read.check(field === 'at' ? name : field, problem)
    for (const plant of chosen)
      read.check(name, at && checkEntryFits(plant, at))
    return value.map((entry) => ({ ...entry, photoUri: name }))
  })
  return read.result(entries)
}
