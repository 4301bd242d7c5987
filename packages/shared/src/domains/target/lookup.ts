import type { Day } from '../calendar/day'
import type { Medium } from '../grow/schema'
import { mediumOn, phaseOn } from '../plant/history'
import type { GrowingPhase, Plant } from '../plant/schema'
import type { Metric } from '../reading/metrics'
import { defaultRange } from './defaults'
import type { Range, TargetRange } from './schema'

export const rangeFor = (
  targets: readonly TargetRange[],
  metric: Metric,
  phase: GrowingPhase,
  medium: Medium
): Range =>
  targets.find(
    (target) =>
      target.metric === metric &&
      target.phase === phase &&
      (target.medium === medium || target.medium === 'any')
  ) ?? defaultRange(metric, phase, medium)

/** The range that applied to a plant on a day, by its phase and medium then. */
export type RangeOn = (metric: Metric, day: Day) => Range

export const rangesOf =
  (
    targets: readonly TargetRange[],
    plant: Plant,
    presentMedium: Medium
  ): RangeOn =>
  (metric, day) =>
    rangeFor(
      targets,
      metric,
      phaseOn(plant, day),
      mediumOn(plant, presentMedium, day)
    )
