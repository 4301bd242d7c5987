import * as Schema from 'effect/Schema'
import { Moment } from '../calendar/moment'
import { Id, Name, Note, PhotoName } from '../common/fields'
import { Measured } from '../units/quantities'

export const MAX_PRODUCTS = 20

export const EntryType = Schema.Literals([
  'watering',
  'feeding',
  'climate',
  'light',
  'care',
  'photo',
])
export type EntryType = typeof EntryType.Type

export const CareKind = Schema.Literals([
  'defoliation',
  'training',
  'repotting',
  'other',
])
export type CareKind = typeof CareKind.Type

export const Dose = Schema.Struct({
  product: Name,
  dosageMlPerL: Measured('dosage'),
})
export type Dose = typeof Dose.Type

export const Entry = Schema.Struct({
  id: Id,
  plantId: Id,
  /** The grow that the plant stood in when the entry was written. */
  growId: Id,
  type: EntryType,
  at: Moment,
  /** Per plant. */
  amountMl: Schema.optionalKey(Measured('amount')),
  product: Schema.optionalKey(Name),
  dosageMlPerL: Schema.optionalKey(Measured('dosage')),
  /** A feeding's products after the first. */
  moreDoses: Schema.optionalKey(
    Schema.Array(Dose).check(Schema.isMaxLength(MAX_PRODUCTS - 1))
  ),
  ph: Schema.optionalKey(Measured('ph')),
  ec: Schema.optionalKey(Measured('ec')),
  runoffPh: Schema.optionalKey(Measured('ph')),
  runoffEc: Schema.optionalKey(Measured('ec')),
  tempC: Schema.optionalKey(Measured('temp')),
  rhPct: Schema.optionalKey(Measured('rh')),
  leafOffsetC: Schema.optionalKey(Measured('leafOffset')),
  vpdKpa: Schema.optionalKey(Measured('vpd')),
  ppfd: Schema.optionalKey(Measured('ppfd')),
  lightHours: Schema.optionalKey(Measured('hours')),
  dli: Schema.optionalKey(Measured('dli')),
  careKind: Schema.optionalKey(CareKind),
  /** A bare file name: a full path wouldn't survive an update on iOS. */
  photoUri: Schema.optionalKey(PhotoName),
  note: Schema.optionalKey(Note),
  updatedAt: Moment,
})
export type Entry = typeof Entry.Type

/** Every product of a feeding, in order. */
export const dosesOf = ({
  product,
  dosageMlPerL,
  moreDoses = [],
}: Entry): readonly Dose[] =>
  product === undefined || dosageMlPerL === undefined
    ? moreDoses
    : [{ product, dosageMlPerL }, ...moreDoses]
