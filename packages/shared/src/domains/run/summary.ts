import { instantOf } from '../calendar/moment'
import { photosOf } from '../photo/entry'
import type { Units } from '../units/schema'
import type { Run } from './run'
import { entrySharesOf, sensorSharesOf } from './shares'
import { suppliesOf } from './supplies'

/** The first and the last photo; one if there is only one. */
function outerPhotosOf(runs: readonly Run[]) {
  const photos = runs
    .flatMap(({ plant, entries }) =>
      photosOf(entries).map((photo) => ({ plant, photo }))
    )
    .sort((a, b) => instantOf(a.photo.at) - instantOf(b.photo.at))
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
