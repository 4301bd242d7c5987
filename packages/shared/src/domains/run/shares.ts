import type { Day } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import { phaseOn } from '../plant/history'
import { METRICS, Metric } from '../reading/metrics'
import { verdictOf } from '../reading/verdict'
import { type HourSummary, SENSOR_METRICS } from '../sensor/summary'
import type { Range } from '../target/schema'
import type { Units } from '../units/schema'
import type { Run } from './run'
import type { Stretch } from './timing'

export interface Tally {
  inRange: number
  of: number
}

/** A metric or stretch without a value is absent. */
export type Shares = { [M in Metric]?: { [S in Stretch]?: Tally } }

/** Counts the values of one day of a run into `shares`. */
function counterOn(day: Day, run: Run, shares: Shares, units: Units) {
  const phase = phaseOn(run.plant, day)
  const stretches = [phase, 'total'] as const
  const ranges: { [M in Metric]?: Range } = {}
  const count = (metric: Metric, value: number | undefined) => {
    if (value === undefined) return
    ranges[metric] ??= run.rangeOn(metric, day)
    const isIn = verdictOf(metric, value, ranges[metric], units) === 'inRange'
    shares[metric] ??= {}
    const tallies = shares[metric]
    for (const stretch of stretches) {
      tallies[stretch] ??= { inRange: 0, of: 0 }
      tallies[stretch].of++
      if (isIn) tallies[stretch].inRange++
    }
  }
  return { day, phase, count }
}

/** The diary's readings, each judged by its plant's phase and medium that day. */
export function entrySharesOf(runs: readonly Run[], units: Units) {
  const shares: Shares = {}
  for (const run of runs) {
    for (const entry of run.entries) {
      const { count } = counterOn(dayOf(entry.at), run, shares, units)
      for (const metric of Metric.literals)
        count(metric, entry[METRICS[metric].field])
    }
  }
  return shares
}

/** Each sensor's hourly means. An hour counts once for plants in the same phase. */
export function sensorSharesOf(runs: readonly Run[], units: Units) {
  const bySensor = new Map<string, Shares>()
  const counted = {
    seedling: new Set<HourSummary>(),
    vegetative: new Set<HourSummary>(),
    flowering: new Set<HourSummary>(),
  }
  for (const run of runs) {
    for (const { sensor, hours } of run.sensors) {
      const shares = bySensor.get(sensor) ?? {}
      bySensor.set(sensor, shares)
      let counter: ReturnType<typeof counterOn> | undefined
      for (const hour of hours) {
        const day = dayOf(hour.at)
        if (counter?.day !== day) counter = counterOn(day, run, shares, units)
        if (counted[counter.phase].has(hour)) continue
        counted[counter.phase].add(hour)
        for (const metric of SENSOR_METRICS)
          counter.count(metric, hour[metric]?.mean)
      }
    }
  }
  return bySensor
}
