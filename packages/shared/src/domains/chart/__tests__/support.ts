import { aChartedDiary } from '@test/fixtures/chart-diary'
import { instantOf } from '../../calendar/moment'
import { reportOn } from '../../diary/plant-report'
import { digestOf } from '../../entry/digest'
import { sensorLogs } from '../../sensor/merge'
import { scaleOf } from '../../units/quantities'
import { dateTicks } from '../axes'
import { periodOf } from '../period'
import { plantChartOf, recordsIn } from '../plant-chart'
import { momentAtX } from '../position'

export function chartOf({
  metric = 'temp',
  range = 4,
  today = '2026-04-10',
  ...parts
} = {}) {
  const diary = aChartedDiary(parts)
  const [plant] = diary.plants
  const entries = [...diary.entries].sort(
    (a, b) => instantOf(b.at) - instantOf(a.at)
  )
  const digests = new Map([[plant.id, digestOf(entries)]])
  const report = reportOn({ ...diary, digests }, diary.grows[0], plant, today)
  const logs = diary.grows.flatMap(({ id }) =>
    sensorLogs(
      diary.sensorImports.filter(({ growId }) => growId === id),
      diary.sensorHours
    ).map((log) => ({ ...log, growId: id }))
  )
  const span = periodOf(report, range, today)
  const records = recordsIn({ entries, logs }, plant, span)
  const { band, tracks } = plantChartOf(report, records, metric, diary.settings)
  return {
    span,
    band,
    series: tracks.map((one) => ({ look: 'solid', ...one })),
  }
}

export const aFrame = (fields = {}) => ({
  width: 326,
  plotHeight: 148,
  lineHeight: 16,
  unit: scaleOf('temp', { tempUnit: 'C' }),
  valueLabel: (value, decimals) => value.toFixed(decimals),
  ticksOver: dateTicks,
  tickLabel: (x) => momentAtX(x).slice(5, 10),
  ...fields,
})
