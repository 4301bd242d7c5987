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

/** Days of flowering; for an autoflower, days from seed to harvest. */
const daysOfType = (type: Plant['type']) => (plant: Plant) => {
  if (plant.type !== type || !plant.harvestedAt) return undefined
  const stretch = type === 'autoflower' ? 'total' : 'flowering'
  const days = daysIn(plant, stretch, plant.harvestedAt) ?? 0
  return isInBounds('days', days) ? days : undefined
}

/** The means over the harvested plants of a strain, with days by plant type. */
export function resultsOf(all: readonly Plant[], strainId: string | undefined) {
  const plants = all.filter((plant) => strainId && plant.strainId === strainId)
  return {
    photoperiod: meanOver(plants, daysOfType('photoperiod'), 0),
    autoflower: meanOver(plants, daysOfType('autoflower'), 0),
    dryG: meanOver(plants, (plant) => countedRecordOf(plant)?.dryG, 4),
    rating: meanOver(plants, (plant) => countedRecordOf(plant)?.rating, 1),
  }
}
