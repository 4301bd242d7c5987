import type { Day } from '../calendar/day'
import { formReader } from '../common/form-reader'
import type { Grow } from '../grow/schema'
import { STORED_UNITS } from '../units/schema'
import { isRunning } from './history'
import { checkAfterMoves, checkNextDay } from './phase-rules'
import type { Plant } from './schema'

export interface MoveDraft {
  readonly growId: string | undefined
  readonly date: Day | undefined
}

/** Gives the plant in its new grow, with a note of the one that it leaves. */
export function readMoveDraft(
  draft: MoveDraft,
  plant: Plant,
  from: Grow,
  today: Day
) {
  const { growId = from.id, date = today } = draft
  const read = formReader(STORED_UNITS)
  read.check('growId', growId === from.id && { code: 'notChosen' })
  read.check('date', !draft.date && { code: 'noDate' })
  // A move can be noted late, so phase changes since then are no obstacle.
  read.check('date', checkNextDay({ ...plant, phaseChanges: [] }, date, today))
  read.check('date', checkAfterMoves(plant, date))

  const move = {
    date,
    fromGrowId: from.id,
    fromGrowName: from.name,
    fromMedium: from.medium,
  }
  return read.result<Plant>({
    ...plant,
    growId,
    moves: [...(plant.moves ?? []), move],
  })
}

/** A running plant as it was before its last move, while the grow it left exists. */
export function withoutLastMove(
  { moves = [], ...plant }: Plant,
  grows: readonly Grow[]
): Plant | undefined {
  const from = grows.find(({ id }) => id === moves.at(-1)?.fromGrowId)
  const earlier = moves.length > 1 ? moves.slice(0, -1) : undefined
  return from && isRunning(plant)
    ? { ...plant, growId: from.id, moves: earlier }
    : undefined
}
