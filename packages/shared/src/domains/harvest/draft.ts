import { type Day, daysBetween } from '../calendar/day'
import { formReader } from '../common/form-reader'
import { checkNextDay } from '../plant/phase-rules'
import type { Plant } from '../plant/schema'
import type { NumberInput } from '../units/number-input'
import { toShown } from '../units/quantities'
import type { Units } from '../units/schema'
import { RECORD_DATES } from './record'
import type { HarvestRecord } from './schema'

interface HarvestDraft extends Omit<HarvestRecord, 'wetG' | 'dryG' | 'note'> {
  readonly wetG: NumberInput
  readonly dryG: NumberInput
  readonly note: string
}

/** A harvest older than this is no longer taken to be drying. */
const FRESH_DAYS = 14

export function harvestDraftOf(
  { harvest, harvestedAt }: Plant,
  today: Day
): HarvestDraft {
  const isFresh = harvestedAt && daysBetween(harvestedAt, today) <= FRESH_DAYS
  return {
    ...(harvest ?? { dryingFrom: isFresh ? harvestedAt : undefined }),
    wetG: harvest?.wetG ?? '',
    dryG: harvest?.dryG ?? '',
    note: harvest?.note ?? '',
  }
}

/** Gives the plant with its record, or without one if every field is empty. */
export function readHarvestDraft(
  draft: HarvestDraft,
  plant: Plant,
  units: Units,
  today: Day
) {
  const read = formReader(units)
  const { dryingFrom, curingFrom, curedOn } = draft
  const wetG = read.optionalNumber('wetG', 'weight', draft.wetG)
  const dryG = read.optionalNumber('dryG', 'weight', draft.dryG)
  if (wetG !== undefined && dryG !== undefined) {
    const isAbove =
      toShown('weight', dryG, units) > toShown('weight', wetG, units)
    read.check('dryG', isAbove && { code: 'dryAboveWet' })
  }

  if (curedOn && curingFrom && curedOn < curingFrom)
    read.check('curedOn', { code: 'beforeCuring', day: curingFrom })
  for (const field of RECORD_DATES) {
    const date = draft[field]
    if (!date) continue
    read.check(field, checkNextDay(plant, date, today))
    if (dryingFrom && date < dryingFrom)
      read.check(field, { code: 'beforeDrying', day: dryingFrom })
  }

  const record = { ...draft, wetG, dryG, note: read.note('note', draft.note) }
  const isEmpty = Object.values(record).every((part) => part === undefined)
  return read.result<Plant>({ ...plant, harvest: isEmpty ? undefined : record })
}
