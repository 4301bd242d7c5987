import type { Day } from '../calendar/day'
import type { Problem } from '../common/problem'
import type { Digest } from '../entry/digest'
import { firstDateOf } from '../harvest/record'
import { Phase, type PhaseChange, type Plant } from './schema'

export const phaseAfter = (phase: Phase): Phase | undefined =>
  Phase.literals[Phase.literals.indexOf(phase) + 1]

export const phaseBefore = (phase: Phase): Phase | undefined =>
  Phase.literals[Phase.literals.indexOf(phase) - 1]

/** The fields of a plant that follow from its phase changes. */
export function phaseFields(phaseChanges: readonly PhaseChange[]) {
  const last = phaseChanges.at(-1)
  return {
    phaseChanges,
    phase: last?.phase ?? 'seedling',
    harvestedAt: last?.phase === 'harvested' ? last.date : undefined,
  } satisfies Partial<Plant>
}

type History = Pick<
  Plant,
  'germinationDate' | 'phaseChanges' | 'moves' | 'ended' | 'harvest'
>

/** What stands against a day for something that follows the phases so far. */
export function checkNextDay(
  history: History,
  date: Day,
  today: Day
): Problem | undefined {
  const previous = history.phaseChanges.at(-1)
  if (date > today) return { code: 'inFuture' }
  if (previous && date < previous.date) {
    return { code: 'beforePhase', phase: previous.phase, day: previous.date }
  }
  if (date < history.germinationDate) {
    return { code: 'beforeGermination', day: history.germinationDate }
  }
  return undefined
}

export function checkAfterMoves(
  { moves }: History,
  date: Day
): Problem | undefined {
  const day = moves?.at(-1)?.date
  return day && date < day ? { code: 'beforeMove', day } : undefined
}

/** What stands against a run ending on that day, by harvest or early. */
export const checkLastDay = (
  history: History,
  date: Day,
  { lastDay }: Pick<Digest, 'lastDay'>
): Problem | undefined =>
  lastDay && date < lastDay
    ? { code: 'beforeLastEntry', day: lastDay }
    : checkAfterMoves(history, date)

/** What stands against appending a change to a plant's history, if anything. */
export function checkPhaseChange(
  history: History,
  { phase, date }: PhaseChange,
  digest: Pick<Digest, 'lastDay'>,
  today: Day
): Problem | undefined {
  const problem = checkNextDay(history, date, today)
  if (problem) return problem
  if (history.ended && date > history.ended.date)
    return { code: 'afterEnd', day: history.ended.date }
  if (phase !== 'harvested') return undefined
  const recorded = firstDateOf(history.harvest)
  return recorded && date > recorded
    ? { code: 'afterHarvestRecord', day: recorded }
    : checkLastDay(history, date, digest)
}

/** What stands against a germination date, given what came after it. */
export function checkGermination(
  date: Day,
  firstChange: PhaseChange | undefined,
  { firstDay }: Pick<Digest, 'firstDay'>,
  today: Day
): Problem | undefined {
  if (date > today) return { code: 'inFuture' }
  if (firstDay && date > firstDay)
    return { code: 'afterFirstEntry', day: firstDay }
  if (firstChange && date > firstChange.date) {
    return {
      code: 'afterPhase',
      phase: firstChange.phase,
      day: firstChange.date,
    }
  }
  return undefined
}

/** What a plant's moves and early end have against a germination date. */
export function checkFirstDay(
  { moves, ended }: History,
  date: Day
): Problem | undefined {
  const moved = moves?.[0]?.date
  if (moved && date > moved) return { code: 'afterMove', day: moved }
  if (ended && date > ended.date) return { code: 'afterEnd', day: ended.date }
  return undefined
}
