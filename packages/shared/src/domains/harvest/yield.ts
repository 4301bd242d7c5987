import { round } from '../common/round'
import { isRunning } from '../plant/history'
import type { Plant } from '../plant/schema'
import { countedRecordOf } from './record'

/** A sum of weights, and how many plants had one. */
interface Weighing {
  readonly grams: number
  readonly plants: number
}

export function weighingOf(
  plants: readonly Plant[],
  weight: 'wetG' | 'dryG'
): Weighing | undefined {
  const weights = plants.flatMap(
    (plant) => countedRecordOf(plant)?.[weight] ?? []
  )
  return weights.length > 0
    ? { grams: weights.reduce((a, b) => a + b), plants: weights.length }
    : undefined
}

const arrivalOf = (plant: Plant) =>
  plant.moves?.at(-1)?.date ?? plant.germinationDate

/** Whether each of a grow's plants arrived before any other was harvested. */
export const stoodTogether = (plants: readonly Plant[]) =>
  plants.every((one) =>
    plants.every(
      (other) =>
        one === other ||
        !other.harvestedAt ||
        arrivalOf(one) < other.harvestedAt
    )
  )

/** Why grams per watt would mislead, or can't be had. */
type WattGap = 'ended' | 'noLamp' | 'running' | 'unweighed' | 'severalRuns'

/** The plants' dry weight over a lamp's power, once all of one run is weighed. */
export function gramsPerWattOf(
  plants: readonly Plant[],
  lampWatts: number | undefined
): number | WattGap {
  const bearing = plants.filter((plant) => !plant.ended)
  const dry = weighingOf(bearing, 'dryG')
  if (bearing.length === 0) return 'ended'
  if (!lampWatts) return 'noLamp'
  if (bearing.some(isRunning)) return 'running'
  if (!dry || dry.plants < bearing.length) return 'unweighed'
  return stoodTogether(bearing)
    ? round(dry.grams / lampWatts, 2)
    : 'severalRuns'
}
