import { dosesOf, type Entry } from '../entry/schema'
import { isWatering } from '../entry/types'
import { concentrateFor } from '../recipe/mixing'

export interface Supply {
  /** Over the entries that name an amount; absent if none does. */
  ml: number | undefined
  entries: number
  withoutAmount: number
}

interface ProductSupply extends Supply {
  /** The same for every spelling of the name. */
  readonly key: string
  readonly name: string
}

const NONE: Supply = { ml: undefined, entries: 0, withoutAmount: 0 }

function add(supply: Supply, ml: number | undefined) {
  supply.entries++
  if (ml === undefined) supply.withoutAmount++
  else supply.ml = (supply.ml ?? 0) + ml
}

/** The water given, and the products used, the most used first. */
export function suppliesOf(entries: readonly Entry[]) {
  const water = { ...NONE }
  const products = new Map<string, ProductSupply>()
  for (const entry of entries) {
    if (!isWatering(entry)) continue
    const { amountMl } = entry
    add(water, amountMl)
    for (const dose of dosesOf(entry)) {
      const name = dose.product
      const key = name.toLowerCase().replace(/[\s-]/g, '')
      const product = products.get(key) ?? { key, name, ...NONE }
      products.set(key, product)
      add(product, amountMl && concentrateFor(dose, amountMl))
    }
  }
  return {
    water,
    products: [...products.values()].sort((a, b) => (b.ml ?? 0) - (a.ml ?? 0)),
  }
}
