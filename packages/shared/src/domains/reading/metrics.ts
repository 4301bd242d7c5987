import * as Schema from 'effect/Schema'
import type { Entry } from '../entry/schema'
import type { Quantity } from '../units/quantities'

interface MetricRow {
  /** Where an entry keeps the reading. */
  readonly field: keyof Entry
  /** The same measure taken from the runoff: charted, never scored. */
  readonly runoffField: keyof Entry | undefined
  readonly targetPerMedium: boolean
}

/** The readings that have targets. Each is a quantity, with units and bounds. */
export const METRICS = {
  temp: { field: 'tempC', runoffField: undefined, targetPerMedium: false },
  rh: { field: 'rhPct', runoffField: undefined, targetPerMedium: false },
  vpd: { field: 'vpdKpa', runoffField: undefined, targetPerMedium: false },
  dli: { field: 'dli', runoffField: undefined, targetPerMedium: false },
  ph: { field: 'ph', runoffField: 'runoffPh', targetPerMedium: true },
  ec: { field: 'ec', runoffField: 'runoffEc', targetPerMedium: false },
} as const satisfies Partial<Record<Quantity, MetricRow>>

export type Metric = keyof typeof METRICS
export const Metric = Schema.Literals(Object.keys(METRICS) as Metric[])

/** The readings that an entry holds. */
export const readingsOf = (entry: Entry) =>
  Metric.literals.flatMap((metric) => {
    const value = entry[METRICS[metric].field]
    return value === undefined ? [] : { metric, value }
  })
