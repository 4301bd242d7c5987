import type { Day } from '../calendar/day'
import type { Problem } from '../common/problem'
import type { Digest } from '../entry/digest'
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

/** What stands against appending a change to a plant's history, if anything. */
export function checkPhaseChange(
  history: Pick<Plant, 'germinationDate' | 'phaseChanges'>,
  { phase, date }: PhaseChange,
  { lastDay }: Pick<Digest, 'lastDay'>,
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
  if (phase === 'harvested' && lastDay && date < lastDay) {
    return { code: 'beforeLastEntry', day: lastDay }
  }
  return undefined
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
