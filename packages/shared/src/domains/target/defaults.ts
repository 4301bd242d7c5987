import { BEFORE_ANY_EDIT } from '../calendar/moment'
import { Medium } from '../grow/schema'
import { GrowingPhase } from '../plant/schema'
import { METRICS, Metric } from '../reading/metrics'
import type { Range, TargetRange } from './schema'

type Ends = readonly [number, number]

const BY_PHASE: Record<Exclude<Metric, 'ph'>, Record<GrowingPhase, Ends>> = {
  temp: { seedling: [20, 25], vegetative: [22, 28], flowering: [20, 26] },
  rh: { seedling: [65, 75], vegetative: [55, 70], flowering: [40, 55] },
  vpd: { seedling: [0.4, 0.8], vegetative: [0.8, 1.2], flowering: [1, 1.5] },
  dli: { seedling: [10, 20], vegetative: [20, 40], flowering: [30, 45] },
  ec: { seedling: [0.4, 0.8], vegetative: [0.8, 1.6], flowering: [1.2, 2.2] },
}

export function defaultRange(
  metric: Metric,
  phase: GrowingPhase,
  medium: TargetRange['medium']
): Range {
  const ph: Ends = medium === 'soil' ? [6, 7] : [5.5, 6.5]
  const [min, max] = metric === 'ph' ? ph : BY_PHASE[metric][phase]
  return { min, max }
}

export const DEFAULT_TARGETS: readonly TargetRange[] =
  GrowingPhase.literals.flatMap((phase) =>
    Metric.literals.flatMap((metric) =>
      (METRICS[metric].targetPerMedium
        ? Medium.literals
        : (['any'] as const)
      ).map((medium) => ({
        phase,
        medium,
        metric,
        ...defaultRange(metric, phase, medium),
        updatedAt: BEFORE_ANY_EDIT,
      }))
    )
  )
