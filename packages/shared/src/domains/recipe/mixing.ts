import { formReader } from '../common/form-reader'
import type { DoseDraft } from '../entry/draft'
import { readDoses } from '../entry/read-draft'
import type { Dose } from '../entry/schema'
import type { Units } from '../units/schema'
import type { Recipe } from './schema'

/** The millilitres of a product that go into a volume of water. */
export const concentrateFor = ({ dosageMlPerL }: Dose, volumeMl: number) =>
  (dosageMlPerL * volumeMl) / 1000

/** The rows of a form that have both a product and a valid dosage. */
export const completeDosesOf = (doses: readonly DoseDraft[], units: Units) =>
  doses.flatMap((dose) => {
    const read = formReader(units)
    return read.result(readDoses([dose], read)).value ?? []
  })

export const isMixOf = (recipe: Recipe, doses: readonly Dose[]) =>
  recipe.doses.length === doses.length &&
  recipe.doses.every(
    ({ product, dosageMlPerL }, index) =>
      product === doses[index]?.product &&
      dosageMlPerL === doses[index].dosageMlPerL
  )
