import { type Dose, dosesOf, type Entry } from './schema'
import type { EntryNumber } from './types'

/** The different values that entries, newest first, hold in a field. */
export const recentValuesOf = (entries: readonly Entry[], key: EntryNumber) => [
  ...new Set(entries.flatMap((entry) => entry[key] ?? [])),
]

const keyOf = ({ product }: { product: string }) => product.trim().toLowerCase()

/** Each product not yet in a list, newest first, at the dosage it last had. */
export function recentDosesOf(
  entries: readonly Entry[],
  listed: readonly { product: string }[]
): Dose[] {
  const seen = new Set(listed.map(keyOf))
  return entries.flatMap(dosesOf).filter((dose) => {
    const isNew = !seen.has(keyOf(dose))
    seen.add(keyOf(dose))
    return isNew
  })
}
