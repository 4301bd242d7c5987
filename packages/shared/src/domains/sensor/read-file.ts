import { instantOf, type Moment } from '../calendar/moment'
import type { FileSource } from '../common/file-source'
import { refused, SensorFileRefused } from './errors'
import { Collector } from './file/collector'
import { headOf } from './file/header'
import { layoutOf } from './file/layout'
import { sensorName } from './file/names'
import { between, type Pause, pacer } from './file/pacer'
import { samplesOf } from './file/samples'
import type { Series } from './file/series'
import { eachSlice } from './file/slices'
import { summarise } from './file/summarise'
import { writtenText } from './file/timeline'
import { type SettledUnit, unitOf } from './file/values'
import { vpdPerChange, vpdPerRow } from './file/vpd'
import type {
  Answers,
  PreviewSensor,
  Question,
  SensorPreview,
  SensorQuestions,
} from './preview'

const MAX_MEGABYTES = 64

export interface ReadOptions extends Answers {
  /** The grow's, for each row's VPD. */
  readonly leafOffsetC?: number
  /** Rows dated after it are skipped: the sensor's clock was wrong. */
  readonly now?: Moment
  /** Called with the share done, rising to 1. */
  readonly onProgress?: (share: number) => void
  readonly signal?: AbortSignal
}

export type ReadOutcome = SensorPreview | SensorQuestions | SensorFileRefused

async function collect(file: FileSource, { roles }: Answers, pause: Pause) {
  if (file.size > MAX_MEGABYTES * 1024 * 1024)
    throw refused({ code: 'tooLarge', maxMegabytes: MAX_MEGABYTES })
  let collector = undefined as Collector | undefined
  await eachSlice(file, (text, share) => {
    if (!collector && text.trim() === '') throw refused({ code: 'empty' })
    collector ??= new Collector(layoutOf(headOf(text), roles))
    collector.take(text)
    return pause(share)
  })
  if (!collector) throw refused({ code: 'empty' })
  return collector
}

async function read(
  file: FileSource,
  options: ReadOptions
): Promise<ReadOutcome> {
  const { leafOffsetC = 0, now } = options
  const lastSecond = now ? instantOf(now) / 1000 : Infinity
  const pause = pacer(options.onProgress, options.signal)
  const collector = await collect(file, options, between(pause, 0, 0.5))
  const { layout, timeline, skips } = collector
  const { columns, device, dayOrder } = layout

  const order = options.dayOrder ?? timeline.order(dayOrder)
  const settled: { series: Series; unit: SettledUnit }[] = []
  let aboutUnit: Question[] = []
  for (const series of collector.filled()) {
    const unit = unitOf(series, options.tempUnit)
    if ('code' in unit) aboutUnit = [unit]
    else settled.push({ series, unit })
  }
  const noReadings = () =>
    refused({ code: 'noReadings', columns, skipped: skips.list() })
  if (settled.length + aboutUnit.length === 0) return noReadings()
  if (typeof order !== 'string')
    return { _tag: 'SensorQuestions', questions: [order, ...aboutUnit] }
  if (aboutUnit.length > 0)
    return { _tag: 'SensorQuestions', questions: aboutUnit }

  const sensors: PreviewSensor[] = []
  let first = Infinity
  let last = 0
  const each = 0.5 / settled.length
  for (const [index, { series, unit }] of settled.entries()) {
    const step = between(pause, 0.5 + index * each, 0.5 + (index + 1) * each)
    const samples = await samplesOf(
      series,
      { order, unit: unit.unit ?? 'C', lastSecond },
      collector,
      between(step, 0, 0.5)
    )
    const result = await summarise(
      samples,
      (series.logsChanges ? vpdPerChange : vpdPerRow)(samples, leafOffsetC),
      between(step, 0.5, 1)
    )
    if (!result) continue
    const name = sensorName(`${device} ${series.label}`, file.name, sensors)
    sensors.push({ name, ...unit, ...result.summaries })
    for (const row of result.outerRows) {
      const time = timeline.writtenAt(series.stamps[row] as number, order)
      first = Math.min(first, time)
      last = Math.max(last, time)
    }
  }
  if (sensors.length === 0) return noReadings()
  return {
    _tag: 'SensorPreview',
    fileName: file.name,
    leafOffsetC,
    columns,
    sensors,
    first: writtenText(first),
    last: writtenText(last),
    skipped: skips.list(),
  }
}

/**
 * Reads a hygrometer's export in slices, between which the screen can draw.
 * It rejects only when the signal aborts it.
 */
export const readSensorFile = (file: FileSource, options: ReadOptions = {}) =>
  read(file, options).catch((error: unknown): ReadOutcome => {
    if (error instanceof SensorFileRefused) return error
    throw error
  })
