import { instantOf, type Moment } from '../calendar/moment'
import type { Unstamped } from '../common/fields'
import { formReader } from '../common/form-reader'
import type { Grow } from '../grow/schema'
import type { Plant } from '../plant/schema'
import { dliOf, vpdOf } from '../reading/formulas'
import type { Units } from '../units/schema'
import { type DoseDraft, type EntryDraft, isBlankDose } from './draft'
import { checkEntryFits } from './rules'
import type { Entry } from './schema'
import {
  ENTRY_NUMBERS,
  ENTRY_TYPES,
  type EntryNumber,
  isRequired,
  isWatering,
} from './types'

export type EntryInput = Unstamped<Entry>

export interface EntrySurroundings {
  readonly grow: Grow
  /** The plants that the entry could be for. */
  readonly plants: readonly Plant[]
  /** The entry being edited. */
  readonly original?: Entry
  readonly units: Units
}

type Measurements = Partial<
  Record<EntryNumber | 'vpdKpa' | 'leafOffsetC' | 'dli', number>
>

type Reader = ReturnType<typeof formReader>

/** An entry keeps the offset that it was made with. */
export const leafOffsetFor = ({ grow, original }: EntrySurroundings) =>
  (original?.type === 'climate' ? original : grow).leafOffsetC || undefined

function readField(
  draft: EntryDraft,
  key: EntryNumber,
  read: Reader,
  field: string = key,
  input = draft[key]
) {
  const value = read.optionalNumber(field, ENTRY_NUMBERS[key], input)
  const isMissing = value === undefined && isRequired(draft.type, key)
  read.check(field, isMissing && { code: 'required' })
  return value
}

/** What one plant gets. A problem with its own amount is named `amountMl.<id>`. */
export function amountFor(draft: EntryDraft, plantId: string, read: Reader) {
  if (!isWatering(draft)) return undefined
  if (!draft.amountByPlant) return readField(draft, 'amountMl', read)
  const own = draft.amountByPlant[plantId] ?? ''
  return readField(draft, 'amountMl', read, `amountMl.${plantId}`, own)
}

/** The valid measurements of a draft so far, with what follows from them. */
export function measurementsOf(
  draft: EntryDraft,
  surroundings: EntrySurroundings,
  read: Reader = formReader(surroundings.units)
): Measurements {
  const { required, optional } = ENTRY_TYPES[draft.type]
  const found: Measurements = {}
  for (const key of [...required, ...optional]) {
    if (key !== 'amountMl') found[key] = readField(draft, key, read)
  }

  const { tempC, rhPct, ppfd, lightHours } = found
  if (tempC !== undefined && rhPct !== undefined) {
    found.leafOffsetC = leafOffsetFor(surroundings)
    found.vpdKpa = vpdOf(tempC, rhPct, found.leafOffsetC)
  }
  if (ppfd !== undefined && lightHours !== undefined)
    found.dli = dliOf(ppfd, lightHours)
  return found
}

/** Reads a list of products. Problems are named `product.0`, `dosage.0` and so on. */
export const readDoses = (doses: readonly DoseDraft[], read: Reader) =>
  doses.flatMap((dose, index) =>
    index > 0 && isBlankDose(dose)
      ? []
      : {
          product: read.name(`product.${index}`, dose.product),
          dosageMlPerL: read.number(
            `dosage.${index}`,
            'dosage',
            dose.dosageMlPerL
          ),
        }
  )

/** The chosen plants that can take an entry at the draft's time. */
export const recipientsOf = (
  { plantIds, at }: EntryDraft,
  plants: readonly Plant[]
) =>
  plants.filter(
    (plant) => plantIds.includes(plant.id) && !(at && checkEntryFits(plant, at))
  )

/** Gives one independent entry for each chosen plant. */
export function readEntryDraft(
  draft: EntryDraft,
  surroundings: EntrySurroundings,
  now: Moment
) {
  const { grow, plants, original, units } = surroundings
  const { type, at = now } = draft
  const read = formReader(units)
  const [firstDose, ...moreDoses] =
    type === 'feeding' ? readDoses(draft.doses, read) : []
  const recipients = recipientsOf(draft, plants)
  const amounts = recipients.map(({ id }) => amountFor(draft, id, read))
  const content = {
    type,
    at,
    ...firstDose,
    moreDoses: moreDoses.length > 0 ? moreDoses : undefined,
    ...measurementsOf(draft, surroundings, read),
    careKind: type === 'care' ? draft.careKind : undefined,
    photoUri: original?.photoUri,
    note: read.note('note', draft.note),
  }

  const chosen = plants.find(({ id }) => draft.plantIds.includes(id))
  read.check('plantIds', !chosen && { code: 'noPlantChosen' })
  read.check('at', !draft.at && { code: 'noDate' })
  read.check('at', instantOf(at) > instantOf(now) && { code: 'inFuture' })
  read.check(
    'at',
    chosen && recipients.length === 0 && checkEntryFits(chosen, at)
  )

  return read.result(
    recipients.map(
      (plant, index): EntryInput => ({
        id: original?.id,
        plantId: plant.id,
        growId: original?.growId ?? grow.id,
        amountMl: amounts[index],
        ...content,
      })
    )
  )
}
