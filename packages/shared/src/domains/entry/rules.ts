import { dayOf, type Moment } from '../calendar/moment'
import type { Problem } from '../common/problem'
import { isRunning } from '../plant/history'
import type { Plant } from '../plant/schema'

/** What stands against writing in a plant's diary at that time, if anything. */
export function checkEntryFits(
  plant: Plant | undefined,
  at: Moment
): Problem | undefined {
  if (!plant) return { code: 'gone' }
  if (!isRunning(plant)) return { code: 'diaryClosed', name: plant.name }
  if (dayOf(at) < plant.germinationDate)
    return { code: 'beforeGermination', day: plant.germinationDate }
  return undefined
}
