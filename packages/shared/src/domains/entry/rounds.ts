import { dayOf, instantOf } from '../calendar/moment'
import { formerPlaceOn, phaseOn } from '../plant/history'
import type { Plant } from '../plant/schema'
import type { Entry } from './schema'
import { ENTRY_TYPES } from './types'

interface PlantEntry {
  readonly plant: Plant
  readonly entry: Entry
}

/** Entries of several plants that say the same and are judged alike. */
export type Round = [PlantEntry, ...PlantEntry[]]

const isReading = ({ type }: Entry) =>
  ENTRY_TYPES[type].required.length + ENTRY_TYPES[type].optional.length > 0

function contentOf({ plant, entry }: PlantEntry) {
  const {
    id: _id,
    plantId: _plantId,
    updatedAt: _updatedAt,
    ...content
  } = entry
  const day = dayOf(entry.at)
  return JSON.stringify([
    content,
    phaseOn(plant, day),
    formerPlaceOn(plant, day)?.fromMedium,
  ])
}

/** The readings of a grow's plants, newest first, with equal ones side by side. */
export function roundsOf(
  diaries: readonly { plant: Plant; entries: readonly Entry[] }[]
): Round[] {
  const rounds = new Map<string, Round>()
  for (const { plant, entries } of diaries) {
    for (const entry of entries.filter(isReading)) {
      const member = { plant, entry }
      const content = contentOf(member)
      const round = rounds.get(content)
      if (round) round.push(member)
      else rounds.set(content, [member])
    }
  }
  return [...rounds.values()]
    .map((round) => ({ round, instant: instantOf(round[0].entry.at) }))
    .sort((a, b) => b.instant - a.instant)
    .map(({ round }) => round)
}
