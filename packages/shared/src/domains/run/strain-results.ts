import { round } from '../common/round'
import { countedRecordOf } from '../harvest/record'
import type { Plant } from '../plant/schema'
import { isInBounds } from '../units/quantities'
import { daysIn } from './timing'

interface Mean {
  readonly value: number
  /** How many plants it rests on. */
  readonly plants: number
}

function meanOver(
  plants: readonly Plant[],
  figureOf: (plant: Plant) => number | undefined,
  decimals: number
): Mean | undefined {
  const values = plants.flatMap((plant) => figureOf(plant) ?? [])
  if (values.length === 0) return undefined
  const sum = values.reduce((a, b) => a + b)
  return { value: round(sum / values.length, decimals), plants: values.length }
}

export const youngestFirst = (a: Plant, b: Plant) =>
  +(a.germinationDate < b.germinationDate) -
  +(a.germinationDate > b.germinationDate)

export const plantsOfStrain = (plants: readonly Plant[], strainId: string) =>
  plants.filter((plant) => plant.strainId === strainId).sort(youngestFirst)

/** The days that harvested plants of a type flowered; for autoflowers, from seed. */
export const ownDaysOf = (plants: readonly Plant[], type: Plant['type']) =>
  meanOver(
    plants,
    (plant) => {
      if (plant.type !== type || !plant.harvestedAt) return undefined
      const stretch = type === 'autoflower' ? 'total' : 'flowering'
      const days = daysIn(plant, stretch, plant.harvestedAt) ?? 0
      return isInBounds('days', days) ? days : undefined
    },
    0
  )

export const resultsOf = (plants: readonly Plant[]) => ({
  floweringDays: ownDaysOf(plants, 'photoperiod'),
  autoflowerDays: ownDaysOf(plants, 'autoflower'),
  dryG: meanOver(plants, (plant) => countedRecordOf(plant)?.dryG, 4),
  rating: meanOver(plants, (plant) => countedRecordOf(plant)?.rating, 1),
})
