import { instantOf, type Moment, momentAt } from '../../calendar/moment'
import { round } from '../../common/round'
import { vpdOf } from '../../reading/formulas'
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
import type { Hours, Sample } from './hours'
import type { Pause } from './pacer'

/** How long a logged change stands in for the other measure's rows. */
const HOLD_SECONDS = 3 * 3600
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

/** Gives each row with both measures its VPD. */
export const vpdPerRow = (leafOffsetC: number) => (samples: Sample[]) => {
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i] as Sample
    const { temp, rh } = sample
    if (temp !== undefined && rh !== undefined)
      sample.vpd = vpdOf(temp, rh, leafOffsetC)
  }
}

/** Gives each change its VPD with the other measure as it then stood. */
export function vpdPerChange(leafOffsetC: number) {
  let warmth: Sample | undefined
  let damp: Sample | undefined
  return (samples: Sample[]) => {
    samples.sort((a, b) => a.at - b.at)
    samples.forEach((sample, index) => {
      if (sample.temp !== undefined) warmth = sample
      if (sample.rh !== undefined) damp = sample
      if (warmth?.temp === undefined || damp?.rh === undefined) return
      if (samples[index + 1]?.at === sample.at) return
      if (Math.abs(warmth.at - damp.at) <= HOLD_SECONDS)
        sample.vpd = vpdOf(warmth.temp, damp.rh, leafOffsetC)
    })
  }
}

/** A sensor's summaries, or nothing if no row is left. */
export async function summariesOf(
  { samples }: Hours,
  addVpd: (samples: Sample[]) => void,
  pause: Pause
): Promise<Pick<PreviewSensor, 'total' | 'recent' | 'hours'> | undefined> {
  const starts = Float64Array.from(samples.keys()).sort()
  const hours: HourSummary[] = []
  let rows = 0
  for (const start of starts) {
    const inHour = samples.get(start) ?? []
    const at = momentOf(start)
    addVpd(inHour)
    hours.push({ at, ...summaryOf(inHour, momentsWithin(at, start)) })
    rows += inHour.length
    if (hours.length % HOURS_PER_PAUSE === 0)
      await pause(hours.length / starts.length)
  }
  const first = hours[0]?.first
  const last = hours[hours.length - 1]?.last
  if (!first || !last) return undefined
  const since = instantOf(last) / 1000 - DAY_SECONDS
  const lastDay = [...starts.slice(-26)]
    .flatMap((start) => samples.get(start) ?? [])
    .filter(({ at }) => at > since)
  return {
    total: { rows, first, last, ...spreadsOver(hours) },
    recent: summaryOf(lastDay, momentOf),
    hours,
  }
}
