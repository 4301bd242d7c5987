import { type Day, daysBetween } from '../calendar/day'
import { dayOf } from '../calendar/moment'
import { type Digest, EMPTY_DIGEST } from '../entry/digest'
import type { Grow } from '../grow/schema'
import { isRunning } from '../plant/history'
import { type Outlook, outlookOf } from '../plant/outlook'
import type { Plant } from '../plant/schema'
import { Metric } from '../reading/metrics'
import { SCORE_DAYS, type Score, scoreOf } from '../reading/score'
import { type Verdict, verdictOf } from '../reading/verdict'
import { latestReadings, type SourcedReading } from '../sensor/latest'
import { type RangeOn, rangeFor, rangesOf } from '../target/lookup'
import type { Range } from '../target/schema'
import type { Outline } from './schema'

export interface CurrentReading extends SourcedReading {
  readonly metric: Metric
  readonly verdict: Verdict
  readonly ageDays: number
  readonly isRecent: boolean
}

/** One metric of a plant: its present target, and the latest reading if any. */
export interface Gauge {
  readonly metric: Metric
  readonly range: Range
  readonly reading: CurrentReading | undefined
}

export interface PlantReport {
  readonly plant: Plant
  readonly grow: Grow
  readonly digest: Digest
  readonly outlook: Outlook
  readonly gauges: readonly Gauge[]
  readonly score: Score<CurrentReading> | undefined
  readonly rangeOn: RangeOn
}

export const digestFor = (outline: Outline, plantId: string) =>
  outline.digests.get(plantId) ?? EMPTY_DIGEST

/** Whether things suit a plant now, judged by its current phase. */
export function reportOn(
  outline: Outline,
  grow: Grow,
  plant: Plant,
  today: Day
): PlantReport {
  const digest = digestFor(outline, plant.id)
  const phase = plant.phase === 'harvested' ? 'flowering' : plant.phase
  const readings = latestReadings(
    digest.latest,
    outline.sensorImports,
    plant,
    today
  )

  const gauges = Metric.literals.map((metric): Gauge => {
    const range = rangeFor(outline.targets, metric, phase, grow.medium)
    const latest = readings[metric]
    if (!latest) return { metric, range, reading: undefined }
    const ageDays = Math.max(0, daysBetween(dayOf(latest.at), today))
    const verdict = verdictOf(metric, latest.value, range, outline.settings)
    const isRecent = ageDays < SCORE_DAYS
    return {
      metric,
      range,
      reading: { ...latest, metric, verdict, ageDays, isRecent },
    }
  })
  const recent = gauges.flatMap(({ reading }) =>
    reading?.isRecent ? [reading] : []
  )

  return {
    plant,
    grow,
    digest,
    outlook: outlookOf(plant, today),
    gauges,
    score: isRunning(plant) ? scoreOf(recent) : undefined,
    rangeOn: rangesOf(outline.targets, plant, grow.medium),
  }
}
