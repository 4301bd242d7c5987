import type { Unstamped } from '../common/fields'
import { formReader } from '../common/form-reader'
import type { Plant } from '../plant/schema'
import type { NumberInput } from '../units/number-input'
import { STORED_UNITS } from '../units/schema'
import type { OwnStrain, Strain, StrainNote } from './schema'

export type OwnStrainInput = Unstamped<OwnStrain>

export interface StrainDraft
  extends Pick<Strain, 'name' | 'genetics' | 'effects'> {
  readonly type: Plant['type']
  readonly floweringDays: NumberInput
  readonly thcPct: NumberInput
  readonly cbdPct: NumberInput
  readonly producer: string
  readonly origin: string
}

export const plantTypeOf = (strain?: Partial<Strain>): Plant['type'] =>
  strain?.autoflower ? 'autoflower' : 'photoperiod'

export const strainDraftOf = (strain: Partial<Strain>): StrainDraft => ({
  name: strain.name ?? '',
  genetics: strain.genetics ?? 'hybrid',
  effects: strain.effects ?? [],
  type: plantTypeOf(strain),
  floweringDays: strain.floweringDays ?? '',
  thcPct: strain.thcPct ?? '',
  cbdPct: strain.cbdPct ?? '',
  producer: strain.producer ?? '',
  origin: strain.origin ?? '',
})

export function readStrainDraft(draft: StrainDraft, original?: OwnStrain) {
  const read = formReader(STORED_UNITS)
  const optionalName = (field: 'producer' | 'origin') =>
    draft[field].trim() ? read.name(field, draft[field]) : undefined

  return read.result<OwnStrainInput>({
    ...original,
    name: read.name('name', draft.name),
    genetics: draft.genetics,
    effects: draft.effects,
    autoflower: draft.type === 'autoflower' || undefined,
    floweringDays: read.optionalNumber(
      'floweringDays',
      'days',
      draft.floweringDays
    ),
    thcPct: read.optionalNumber('thcPct', 'potency', draft.thcPct),
    cbdPct: read.optionalNumber('cbdPct', 'potency', draft.cbdPct),
    producer: optionalName('producer'),
    origin: optionalName('origin'),
  })
}

/** A field left out stays as it is; one set to undefined is removed. */
export type StrainNoteChange = Unstamped<StrainNote>

export function readNoteDraft(strainId: string, typed: string) {
  const read = formReader(STORED_UNITS)
  return read.result<StrainNoteChange>({
    strainId,
    note: read.note('note', typed),
  })
}
