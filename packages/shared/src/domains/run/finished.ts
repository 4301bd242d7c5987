import { compareDays, type Day, laterDay } from '../calendar/day'
import type { Collections } from '../diary/schema'
import type { Grow } from '../grow/schema'
import { lastDayOf } from '../plant/history'

export interface FinishedGrow {
  readonly grow: Grow
  readonly lastDay: Day
}

/** Sets apart, latest first, the grows that have plants and no running one. */
export function splitFinished({
  grows,
  plants,
}: Pick<Collections, 'grows' | 'plants'>) {
  const running = new Set<string>()
  const lastDays = new Map<string, Day>()
  for (const plant of plants) {
    const { growId } = plant
    const day = lastDayOf(plant)
    if (day) lastDays.set(growId, laterDay(day, lastDays.get(growId) ?? day))
    else running.add(growId)
  }

  const current: Grow[] = []
  const finished: FinishedGrow[] = []
  for (const grow of grows) {
    const lastDay = lastDays.get(grow.id)
    if (lastDay && !running.has(grow.id)) finished.push({ grow, lastDay })
    else current.push(grow)
  }
  finished.sort((a, b) => compareDays(b.lastDay, a.lastDay))
  return { current, finished }
}
