import { formReader } from '../common/form-reader'
import type { NumberInput } from '../units/number-input'
import { STORED_UNITS } from '../units/schema'

export const CANNABINOIDS = ['thcPct', 'cbdPct'] as const
export type Cannabinoid = (typeof CANNABINOIDS)[number]

/** In per cent, ends included. An absent end is open. */
export interface PotencyRange {
  readonly min?: number
  readonly max?: number
}

export const isBounded = ({ min, max }: PotencyRange) =>
  min !== undefined || max !== undefined

/** An unknown value lies in no range. */
export const isWithin = (
  value: number | undefined,
  { min = 0, max = 100 }: PotencyRange
) => value !== undefined && value >= min && value <= max

export function readPotencyRange(draft: Record<'min' | 'max', NumberInput>) {
  const read = formReader(STORED_UNITS)
  const min = read.optionalNumber('min', 'potency', draft.min)
  const max = read.optionalNumber('max', 'potency', draft.max)
  read.check(
    'min',
    min !== undefined &&
      max !== undefined &&
      min > max && { code: 'minNotBelowMax' }
  )
  return read.result<PotencyRange>({ min, max })
}
