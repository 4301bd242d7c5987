import { type Day, earlierDay, laterDay } from '../calendar/day'
import type { Digest, LatestReading } from '../entry/digest'
import { Metric } from '../reading/metrics'

const either = (pick: typeof earlierDay, a?: Day, b?: Day) =>
  a && b ? pick(a, b) : (a ?? b)

/** What `digestOf` gives for two adjoining runs of entries, from their digests. */
export function joinDigests(newer: Digest, older: Digest): Digest {
  let latest: Partial<Record<Metric, LatestReading>> = newer.latest
  for (const metric of Metric.literals) {
    const known = latest[metric]
    const earlier = older.latest[metric]
    if (!earlier || known?.previous) continue
    const previous = { value: earlier.value, at: earlier.at }
    latest = { ...latest, [metric]: known ? { ...known, previous } : earlier }
  }
  return {
    entryCount: newer.entryCount + older.entryCount,
    photoCount: newer.photoCount + older.photoCount,
    firstDay: either(earlierDay, newer.firstDay, older.firstDay),
    lastDay: either(laterDay, newer.lastDay, older.lastDay),
    latest,
    lastWatering: newer.lastWatering ?? older.lastWatering,
    lastPhoto: newer.lastPhoto ?? older.lastPhoto,
  } satisfies Record<keyof Digest, unknown>
}
