import type { PreviewSensor } from '../preview'
import { type HourSummary, type Spreads, spreadsOver } from '../summary'
import { DAY_SECONDS } from './dates'
import { summariser } from './hours'
import { oldestFirst, type Period } from './order'
import { type Pause, ROWS_PER_PAUSE } from './pacer'
import { momentOf } from './periods'
import type { Samples } from './samples'
import type { FillVpd } from './vpd'

type Summaries = Pick<PreviewSensor, 'total' | 'recent' | 'hours'>

/** A sensor's summaries and the rows of its first and last day, if any is left. */
export async function summarise(
  samples: Samples,
  fillVpd: FillVpd,
  pause: Pause
) {
  const { instants, periods } = samples
  const instantOf = (row: number) => instants[row] as number
  const rowsIn = (period: number) =>
    oldestFirst(periods.get(period) as Period, instants)
  const starts = Uint32Array.from(periods.keys()).sort()
  const { hoursOf, spreadsOf } = summariser(samples)
  const hours: HourSummary[] = []
  const totals: Spreads[] = []
  let opening: number[] = []
  let end = 0
  let count = 0
  let nextPause = 0
  for (let index = 0; index < starts.length; index++) {
    if (count >= nextPause) {
      nextPause = count + ROWS_PER_PAUSE
      await pause(index / starts.length)
    }
    const period = starts[index] as number
    const rows = rowsIn(period)
    if (rows.length === 0) continue
    fillVpd(rows)
    const ofPeriod = hoursOf(rows, period)
    hours.push(...ofPeriod.hours)
    totals.push(ofPeriod.total)
    if (count === 0) opening = rows
    count += rows.length
    end = instantOf(rows.at(-1) as number)
  }
  await pause(1)
  if (count === 0) return undefined

  const since = end - DAY_SECONDS
  const lastDay = [...starts.filter((start) => start > since - DAY_SECONDS)]
    .flatMap(rowsIn)
    .filter((row) => instantOf(row) > since)
  const spanFrom = ([row = 0]: number[]) => ({
    first: momentOf(instantOf(row)),
    last: momentOf(end),
  })
  const summaries: Summaries = {
    total: { rows: count, ...spanFrom(opening), ...spreadsOver(totals) },
    recent: {
      rows: lastDay.length,
      ...spanFrom(lastDay),
      ...spreadsOf(lastDay),
    },
    hours,
  }
  return { summaries, outerRows: opening.concat(lastDay) }
}
