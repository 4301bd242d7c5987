import { instantOf, type Moment, momentAt } from '../../calendar/moment'
import { round } from '../../common/round'
import type { PreviewSensor } from '../preview'
import {
  type HourSummary,
  SENSOR_METRICS,
  type Spreads,
  SUMMARY_DECIMALS,
  type Summary,
  spreadsOver,
} from '../summary'
import { DAY_SECONDS } from './dates'
import type { Hours, Sample, Sampler } from './hours'
import type { Pause } from './pacer'

const HOURS_PER_PAUSE = 128

const momentOf = (seconds: number) => momentAt(new Date(seconds * 1000))
const twoDigits = (value: number) => (value < 10 ? `0${value}` : value)

/** Formatting a date is slow, and within an hour only two fields differ. */
const momentsWithin = (at: Moment, start: number) => (seconds: number) => {
  const minute = twoDigits(Math.floor((seconds - start) / 60) % 60)
  return `${at.slice(0, 14)}${minute}:${twoDigits(seconds % 60)}${at.slice(19)}` as Moment
}

function summaryOf(
  samples: readonly Sample[],
  moment: typeof momentOf
): Summary {
  const values = {
    temp: [] as number[],
    rh: [] as number[],
    vpd: [] as number[],
  }
  let first = Infinity
  let last = -Infinity
  for (let i = 0; i < samples.length; i++) {
    const { at, temp, rh, vpd } = samples[i] as Sample
    if (at < first) first = at
    if (at > last) last = at
    if (temp !== undefined) values.temp.push(temp)
    if (rh !== undefined) values.rh.push(rh)
    if (vpd !== undefined) values.vpd.push(vpd)
  }
  const spreads: Spreads = {}
  for (const metric of SENSOR_METRICS)
    if (values[metric].length > 0) spreads[metric] = spreadOf(values[metric])
  return {
    rows: samples.length,
    first: moment(first),
    last: moment(last),
    ...spreads,
  }
}

function spreadOf(values: readonly number[]) {
  const count = values.length
  let sum = 0
  let min = Infinity
  let max = -Infinity
  for (let i = 0; i < count; i++) {
    const value = values[i] as number
    sum += value
    if (value < min) min = value
    if (value > max) max = value
  }
  return {
    count,
    min: round(min, SUMMARY_DECIMALS),
    mean: round(sum / count, SUMMARY_DECIMALS),
    max: round(max, SUMMARY_DECIMALS),
  }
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
