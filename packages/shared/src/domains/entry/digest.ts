import * as Schema from 'effect/Schema'
import { Day } from '../calendar/day'
import { dayOf, Moment } from '../calendar/moment'
import { PhotoName } from '../common/fields'
import { METRICS, Metric } from '../reading/metrics'
import { Entry } from './schema'
import { isWatering } from './types'

export const Sample = Schema.Struct({ value: Schema.Finite, at: Moment })
export type Sample = typeof Sample.Type

export const LatestReading = Schema.Struct({
  ...Sample.fields,
  /** The offset that a VPD was computed with. */
  leafOffsetC: Schema.optionalKey(Schema.Finite),
  previous: Schema.optionalKey(Sample),
})
export type LatestReading = typeof LatestReading.Type

/** All that Home and the cards need to know of one plant's entries. */
export const Digest = Schema.Struct({
  entryCount: Schema.Natural,
  photoCount: Schema.Natural,
  firstDay: Schema.optionalKey(Day),
  lastDay: Schema.optionalKey(Day),
  latest: Schema.Record(Metric, Schema.optionalKey(LatestReading)),
  lastWatering: Schema.optionalKey(Entry),
  lastPhoto: Schema.optionalKey(PhotoName),
})
export type Digest = typeof Digest.Type

/** Derives a plant's digest from its entries, newest first. */
export function digestOf(entries: readonly Entry[]): Digest {
  const latest: Partial<Record<Metric, LatestReading>> = {}
  let firstDay: Day | undefined
  let lastDay: Day | undefined

  for (const entry of entries) {
    const day = dayOf(entry.at)
    if (!firstDay || day < firstDay) firstDay = day
    if (!lastDay || day > lastDay) lastDay = day
    for (const metric of Metric.literals) {
      const value = entry[METRICS[metric].field]
      const known = latest[metric]
      if (value === undefined || known?.previous) continue
      const sample = { value, at: entry.at }
      const leafOffsetC = metric === 'vpd' ? entry.leafOffsetC : undefined
      latest[metric] = known
        ? { ...known, previous: sample }
        : { ...sample, leafOffsetC }
    }
  }

  const photos = entries.filter((entry) => entry.photoUri)
  return {
    entryCount: entries.length,
    photoCount: photos.length,
    firstDay,
    lastDay,
    latest,
    lastWatering: entries.find(isWatering),
    lastPhoto: photos[0]?.photoUri,
  }
}

export const EMPTY_DIGEST = digestOf([])
