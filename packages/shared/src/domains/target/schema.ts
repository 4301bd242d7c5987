import * as Schema from 'effect/Schema'
import { Moment } from '../calendar/moment'
import { Medium } from '../grow/schema'
import { GrowingPhase } from '../plant/schema'
import { Metric } from '../reading/metrics'
import { isInBounds } from '../units/quantities'

export interface Range {
  readonly min: number
  readonly max: number
}

export const TargetRange = Schema.Struct({
  phase: GrowingPhase,
  medium: Schema.Literals([...Medium.literals, 'any']),
  metric: Metric,
  min: Schema.Finite,
  max: Schema.Finite,
  updatedAt: Moment,
}).check(
  Schema.makeFilter(
    ({ metric, min, max }) =>
      min < max && isInBounds(metric, min) && isInBounds(metric, max)
  )
)
export type TargetRange = typeof TargetRange.Type

export const targetKey = ({
  phase,
  medium,
  metric,
}: Pick<TargetRange, 'phase' | 'medium' | 'metric'>) =>
  `${phase}.${medium}.${metric}`
