import { instantOf, type Moment, momentAt } from '../../calendar/moment'
import type { PreviewSensor } from '../preview'
import {
  type HourSummary,
  type Spreads,
  type Summary,
  spreadsOver,
  trimmed,
} from '../summary'
import { DAY_SECONDS } from './dates'
import type { Hours, Sample, Sampler } from './hours'
import type { Pause } from './pacer'

const HOURS_PER_PAUSE = 128

const momentOf = (seconds: number) => momentAt(new Date(seconds * 1000))
const twoDigits = (value: number) => (value < 10 ? `0${value}` : value)

/** Formatting a date is slow, and within an hour only two fields differ. */
function momentsWithin(at: Moment, start: number) {
  const before = at.slice(0, 14)
  const after = at.slice(19)
  return (seconds: number) => {
    const minute = twoDigits(Math.floor((seconds - start) / 60) % 60)
    return `${before}${minute}:${twoDigits(seconds % 60)}${after}` as Moment
  }
}

function spreadOf(values: readonly (number | undefined)[]) {
  let count = 0
  let sum = 0
  let min = Infinity
  let max = -Infinity
  for (let i = values.length - 1; i >= 0; i--) {
    const value = values[i]
    if (value === undefined) continue
    count++
    sum += value
    if (value < min) min = value
    if (value > max) max = value
  }
  return {
    count,
    min: trimmed(min),
    mean: trimmed(sum / count),
    max: trimmed(max),
  }
}

function summaryOf(
  samples: readonly Sample[],
  moment: typeof momentOf
): Summary {
  const rows = samples.length
  const temps = new Array<number | undefined>(rows).fill(undefined)
  const rhs = temps.slice()
  const vpds = temps.slice()
  let first = Infinity
  let last = -Infinity
  for (let i = 0; i < rows; i++) {
    const { at, temp, rh, vpd } = samples[i] as Sample
    if (at < first) first = at
    if (at > last) last = at
    temps[i] = temp
    rhs[i] = rh
    vpds[i] = vpd
  }
  const summary: Pick<Summary, 'rows' | 'first' | 'last'> & Spreads = {
    rows,
    first: moment(first),
    last: moment(last),
  }
  const temp = spreadOf(temps)
  const rh = spreadOf(rhs)
  const vpd = spreadOf(vpds)
  if (temp.count > 0) summary.temp = temp
  if (rh.count > 0) summary.rh = rh
  if (vpd.count > 0) summary.vpd = vpd
  return summary
}

const onFileClock = ({ at, stretch }: Sample) =>
  at - stretch.toInstant + stretch.toWritten

/** Enough to hold the last 24 hours, whichever minute they start at. */
const TAIL_HOURS = 26

type Summaries = Pick<PreviewSensor, 'total' | 'recent' | 'hours'>

/** A sensor's summaries and its span on the file's own clock, if a row is left. */
export async function summarise(runs: Hours, sampler: Sampler, pause: Pause) {
  const starts = Float64Array.from(runs.keys()).sort()
  const hours: HourSummary[] = []
  const tail: Sample[][] = []
  let opening: Sample[] | undefined
  let rows = 0
  for (let index = 0; index < starts.length; index++) {
    if (index % HOURS_PER_PAUSE === 0) await pause(index / starts.length)
    const start = starts[index] as number
    const samples = sampler(runs.get(start) ?? [])
    if (samples.length === 0) continue
    const at = momentOf(start)
    hours.push({ at, ...summaryOf(samples, momentsWithin(at, start)) })
    rows += samples.length
    opening ??= samples
    tail[hours.length % TAIL_HOURS] = samples
  }
  await pause(1)
  const first = hours[0]?.first
  const last = hours[hours.length - 1]?.last
  if (!opening || !first || !last) return undefined
  const since = instantOf(last) / 1000 - DAY_SECONDS
  const lastDay = tail.flat().filter(({ at }) => at > since)
  const summaries: Summaries = {
    total: { rows, first, last, ...spreadsOver(hours) },
    recent: summaryOf(lastDay, momentOf),
    hours,
  }
  return { summaries, span: spreadOf(opening.concat(lastDay).map(onFileClock)) }
}
