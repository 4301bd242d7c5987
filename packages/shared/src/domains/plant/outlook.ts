import { type Day, daysBetween, laterDay, shiftDay } from '../calendar/day'
import {
  currentPhaseSince,
  growDayOn,
  lastDayOf,
  startOfPhase,
} from './history'
import type { Plant } from './schema'

export const SEEDLING_DAYS = 14

export type Plan = Pick<
  Plant,
  | 'type'
  | 'germinationDate'
  | 'phaseChanges'
  | 'vegDaysPlanned'
  | 'flowerDaysPlanned'
  | 'autoTotalDays'
>

const plannedFloweringOf = (plan: Plan) =>
  shiftDay(plan.germinationDate, SEEDLING_DAYS + plan.vegDaysPlanned)

export const expectedHarvestOf = (plan: Plan) =>
  plan.type === 'autoflower'
    ? shiftDay(plan.germinationDate, plan.autoTotalDays)
    : shiftDay(
        startOfPhase(plan, 'flowering') ?? plannedFloweringOf(plan),
        plan.flowerDaysPlanned
      )

export interface Outlook {
  readonly growDay: number
  readonly phaseDay: number
  readonly phaseWeek: number
  /** The real date once harvested, else the expected one. */
  readonly harvestDate: Day
  /** From 0 to 1. */
  readonly progress: number
  /** Negative when overdue; absent once the plant's run is over. */
  readonly daysLeft: number | undefined
  /** For a photoperiod plant that is late to flower: its harvest if it flowers today. */
  readonly earliestHarvest: Day | undefined
}

/** Where a plant stands today and where it is heading. */
export function outlookOf(plant: Plant, today: Day): Outlook {
  const lastDay = lastDayOf(plant)
  const since = currentPhaseSince(plant)
  // After a flight west, today can lie before a date that was set "today".
  const day = laterDay(lastDay ?? today, since)
  const growDay = growDayOn(plant, day)
  const phaseDay = daysBetween(since, day) + 1
  const harvestDate = plant.harvestedAt ?? expectedHarvestOf(plant)
  const isLateToFlower =
    !lastDay &&
    plant.type === 'photoperiod' &&
    !startOfPhase(plant, 'flowering') &&
    today > plannedFloweringOf(plant)

  return {
    growDay,
    phaseDay,
    phaseWeek: Math.ceil(phaseDay / 7),
    harvestDate,
    progress: Math.min(
      1,
      growDay / daysBetween(plant.germinationDate, harvestDate)
    ),
    daysLeft: lastDay ? undefined : daysBetween(today, harvestDate),
    earliestHarvest: isLateToFlower
      ? shiftDay(today, plant.flowerDaysPlanned)
      : undefined,
  }
}
