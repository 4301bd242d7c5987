import type { Day } from '../calendar/day'
import { formReader } from '../common/form-reader'
import type { Digest } from '../entry/digest'
import { STORED_UNITS } from '../units/schema'
import { checkLastDay, checkNextDay } from './phase-rules'
import type { EarlyEnd, Plant } from './schema'

export interface EndDraft {
  readonly reason: typeof EarlyEnd.Type.reason | undefined
  readonly date: Day | undefined
  readonly note: string
}

/** Gives the plant, ended early. */
export function readEndDraft(
  { reason, date, note }: EndDraft,
  plant: Plant,
  digest: Digest,
  today: Day
) {
  const read = formReader(STORED_UNITS)
  read.check('reason', !reason && { code: 'notChosen' })
  read.check(
    'date',
    date
      ? (checkNextDay(plant, date, today) ?? checkLastDay(plant, date, digest))
      : { code: 'noDate' }
  )
  const remark = read.note('note', note)
  return read.result<Plant>({
    ...plant,
    ended: reason && date && { reason, date, note: remark },
  })
}
