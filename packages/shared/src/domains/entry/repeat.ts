import { instantOf } from '../calendar/moment'
import type { Outline } from '../diary/schema'
import { isRunning } from '../plant/history'
import type { Plant } from '../plant/schema'
import { type EntryDraft, entryDraftOf } from './draft'
import { dosesOf, type Entry } from './schema'

/** Plants' last waterings of one mix, which one form can therefore repeat. */
type Pour = readonly [Entry, ...Entry[]]

const mixOf = (entry: Entry) =>
  JSON.stringify([
    entry.type,
    dosesOf(entry).map((dose) => [dose.product, dose.dosageMlPerL]),
  ])

/** The last watering or feeding of each running plant that has one. */
export const lastWateringsOf = (
  { digests }: Pick<Outline, 'digests'>,
  plants: readonly Plant[]
) =>
  plants
    .filter(isRunning)
    .flatMap(({ id }) => digests.get(id)?.lastWatering ?? [])

/** Groups waterings by mix, the one that most plants got first. */
export function poursOf(waterings: readonly Entry[]): Pour[] {
  const pours = new Map<string, Pour>()
  for (const entry of waterings) {
    const mix = mixOf(entry)
    const pour = pours.get(mix)
    pours.set(mix, pour ? [...pour, entry] : [entry])
  }
  return [...pours.values()].sort((a, b) => b.length - a.length)
}

/** The latest of those waterings, with the ones saved together with it. */
export function latestPourOf(waterings: readonly Entry[]): Pour | undefined {
  const latest = Math.max(...waterings.map(({ at }) => instantOf(at)))
  return poursOf(waterings.filter(({ at }) => instantOf(at) === latest))[0]
}

export const hasOneAmount = (pour: Pour) =>
  pour.every(({ amountMl }) => amountMl === pour[0].amountMl)

/** What a repeat takes over: plants, products and amounts, and nothing measured. */
export function repeatOf(pour: Pour): Partial<EntryDraft> {
  const { type, doses, amountMl } = entryDraftOf(pour[0])
  return {
    type,
    doses,
    plantIds: pour.map(({ plantId }) => plantId),
    ...(hasOneAmount(pour)
      ? { amountMl }
      : {
          amountByPlant: Object.fromEntries(
            pour.map((entry) => [entry.plantId, entry.amountMl ?? ''])
          ),
        }),
  }
}
