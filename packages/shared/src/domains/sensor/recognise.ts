import { instantOf } from '../calendar/moment'
import type { SensorLog } from './merge'
import type { PreviewSensor } from './preview'
import type { SensorImport } from './schema'
import type { HourSummary } from './summary'

/** What another export interval or a calibration does to an hour's mean. */
const LEEWAY = { temp: 1, rh: 4 } as const
/** The share of that leeway which rounding alone explains. */
const ROUNDING = 0.03

export const isSameName = (a: string, b: string) =>
  a.trim().toLowerCase() === b.trim().toLowerCase()

/** The median difference in the hours that both hold, in leeways. */
function distance(ours: readonly HourSummary[], log: SensorLog) {
  const theirs = new Map(log.hours.map((hour) => [instantOf(hour.at), hour]))
  const gaps: number[] = []
  for (const hour of ours) {
    const other = theirs.get(instantOf(hour.at))
    if (!other) continue
    const each = (['temp', 'rh'] as const).flatMap((metric) => {
      const [a, b] = [hour[metric], other[metric]]
      return a && b ? Math.abs(a.mean - b.mean) / LEEWAY[metric] : []
    })
    if (each.length > 0) gaps.push(Math.max(...each))
  }
  return Float64Array.from(gaps).sort()[(gaps.length - 1) >> 1]
}

/** One of the grow's sensors by name, a new one, or open: the grower must say. */
export type Identity = { readonly known: string } | 'new' | 'open'

/**
 * Which of a grow's sensors a file continues. Equal values prove it, and an
 * equal name is trusted unless the values contradict it.
 */
export function identityOf(
  { name, hours }: PreviewSensor,
  imports: readonly SensorImport[],
  logs: readonly SensorLog[]
): Identity {
  const sensors = logs.map((log) => ({
    known: log.sensor,
    gap: distance(hours, log),
    isNamed:
      isSameName(log.sensor, name) ||
      imports.some(
        ({ sensor, writtenName }) =>
          sensor === log.sensor && writtenName === name
      ),
  }))
  const named = sensors.filter(({ isNamed, gap = 0 }) => isNamed && gap <= 1)
  const equal = sensors.filter(({ gap = 1 }) => gap <= ROUNDING)
  const [match] = [equal, named].find(({ length }) => length === 1) ?? []
  if (match) return { known: match.known }
  const differsFromAll = sensors.every(
    ({ isNamed, gap = 0 }) => !isNamed && gap > 1
  )
  return differsFromAll ? 'new' : 'open'
}
