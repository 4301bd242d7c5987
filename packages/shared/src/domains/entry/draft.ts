import type { Moment } from '../calendar/moment'
import { type Grow, LIGHT_HOURS } from '../grow/schema'
import type { DraftPhoto } from '../photo/draft'
import type { NumberInput } from '../units/number-input'
import { type CareKind, dosesOf, type Entry, type EntryType } from './schema'
import { ENTRY_NUMBERS, type EntryNumber } from './types'

export interface DoseDraft {
  readonly product: string
  readonly dosageMlPerL: NumberInput
}

export const EMPTY_DOSE: DoseDraft = { product: '', dosageMlPerL: '' }

export const isBlankDose = ({ product, dosageMlPerL }: DoseDraft) =>
  product === '' && dosageMlPerL === ''

/** The entry form as typed. It holds every type's fields, so switching loses none. */
export interface EntryDraft extends Readonly<Record<EntryNumber, NumberInput>> {
  readonly type: EntryType
  readonly plantIds: readonly string[]
  readonly at: Moment | undefined
  /** Takes the place of `amountMl` where the plants' amounts differ. */
  readonly amountByPlant?: Readonly<Record<string, NumberInput>>
  readonly doses: readonly DoseDraft[]
  readonly careKind: CareKind
  readonly photos?: readonly DraftPhoto[]
  /** Saving now would leave the rest of them behind. */
  readonly isAddingPhotos?: boolean
  readonly note: string
}

const numbersOf = (source: Partial<Entry>) =>
  Object.fromEntries(
    (Object.keys(ENTRY_NUMBERS) as EntryNumber[]).map((key) => [
      key,
      source[key] ?? '',
    ])
  ) as Record<EntryNumber, NumberInput>

export const newEntryDraft = (
  grow: Grow,
  start: Pick<EntryDraft, 'type' | 'plantIds' | 'at'>
): EntryDraft => ({
  ...numbersOf({ lightHours: LIGHT_HOURS[grow.photoperiod] }),
  doses: [EMPTY_DOSE],
  careKind: 'defoliation',
  note: '',
  ...start,
})

export const entryDraftOf = (entry: Entry): EntryDraft => ({
  ...numbersOf(entry),
  type: entry.type,
  plantIds: [entry.plantId],
  at: entry.at,
  doses: entry.product ? dosesOf(entry) : [EMPTY_DOSE],
  careKind: entry.careKind ?? 'defoliation',
  note: entry.note ?? '',
})
