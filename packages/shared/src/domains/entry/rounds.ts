import { dayOf, newestFirst } from '../calendar/moment'
import type { Medium } from '../grow/schema'
import { mediumOn, phaseOn } from '../plant/history'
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

function contentOf({ plant, entry }: PlantEntry, medium: Medium) {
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
    mediumOn(plant, medium, day),
  ])
}

/** The readings of a grow's plants, newest first, with equal ones side by side. */
export function roundsOf(
  diaries: readonly { plant: Plant; entries: readonly Entry[] }[],
  medium: Medium
): Round[] {
  const rounds = new Map<string, Round>()
  for (const { plant, entries } of diaries) {
    for (const entry of entries.filter(isReading)) {
      const member = { plant, entry }
      const content = contentOf(member, medium)
      const round = rounds.get(content)
      if (round) round.push(member)
      else rounds.set(content, [member])
    }
  }
  return newestFirst(rounds.values(), ([{ entry }]) => entry.at)
}
