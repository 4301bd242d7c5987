import type { Unstamped } from '../common/fields'
import { formReader } from '../common/form-reader'
import type { DoseDraft } from '../entry/draft'
import { readDoses } from '../entry/read-draft'
import type { Units } from '../units/schema'
import type { Recipe } from './schema'

export interface RecipeDraft {
  /** Absent from a new recipe. */
  readonly id?: string
  readonly name: string
  readonly doses: readonly DoseDraft[]
}

export function readRecipeDraft(
  draft: RecipeDraft,
  recipes: readonly Recipe[],
  units: Units
) {
  const read = formReader(units)
  const name = read.name('name', draft.name)
  const isTaken = recipes.some(
    (other) =>
      other.id !== draft.id && other.name.toLowerCase() === name.toLowerCase()
  )
  read.check('name', isTaken && { code: 'nameTaken' })
  return read.result<Unstamped<Recipe>>({
    id: draft.id,
    name,
    doses: readDoses(draft.doses, read),
  })
}
