import { instantOf } from '../calendar/moment'
import type { PlantEntry } from '../entry/rounds'
import type { Units } from '../units/schema'
import type { Run } from './run'
import { entrySharesOf, sensorSharesOf } from './shares'
import { suppliesOf } from './supplies'

/** The first and the last photo; one if there is only one. */
function outerPhotosOf(runs: readonly Run[]): PlantEntry[] {
  const photos = runs
    .flatMap(({ plant, entries }) =>
      entries
        .filter((entry) => entry.photoUri)
        .map((entry) => ({ plant, entry, instant: instantOf(entry.at) }))
    )
    .sort((a, b) => a.instant - b.instant)
  return photos.filter((_, at) => at === 0 || at === photos.length - 1)
}

/** What the diaries and sensors of one plant, or of several, add up to. */
export const summaryOf = (runs: readonly Run[], units: Units) => ({
  ...suppliesOf(runs.flatMap(({ entries }) => entries)),
  entryShares: entrySharesOf(runs, units),
  sensorShares: sensorSharesOf(runs, units),
  photos: outerPhotosOf(runs),
})

export type RunSummary = ReturnType<typeof summaryOf>
