import { formReader } from '../common/form-reader'
import type { NumberInput } from '../units/number-input'
import { toShown } from '../units/quantities'
import type { Units } from '../units/schema'
import { type TargetRange, targetKey } from './schema'

/** Both ends of every target, by `endKey`. */
export type TargetsDraft = Readonly<Record<string, NumberInput>>

export const ENDS = ['min', 'max'] as const

export const endKey = (target: TargetRange, end: (typeof ENDS)[number]) =>
  `${targetKey(target)}.${end}`

export const targetsDraftOf = (targets: readonly TargetRange[]): TargetsDraft =>
  Object.fromEntries(
    targets.flatMap((target) =>
      ENDS.map((end) => [endKey(target, end), target[end]])
    )
  )

/** Gives the targets that differ from the stored ones. */
export function readTargetsDraft(
  draft: TargetsDraft,
  stored: readonly TargetRange[],
  units: Units
) {
  const read = formReader(units)
  const changed = stored.flatMap((target) => {
    const end = (key: string) =>
      read.number(key, target.metric, draft[key] ?? '')
    const min = end(endKey(target, 'min'))
    const max = end(endKey(target, 'max'))
    const isEmpty =
      toShown(target.metric, min, units) >= toShown(target.metric, max, units)
    if (min === target.min && max === target.max) return []
    read.check(endKey(target, 'min'), isEmpty && { code: 'minNotBelowMax' })
    return [{ ...target, min, max }]
  })
  return read.result(changed)
}
