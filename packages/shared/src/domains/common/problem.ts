import * as Data from 'effect/Data'
import type { Day } from '../calendar/day'
import type { Phase } from '../plant/schema'
import type { Quantity } from '../units/quantities'

/** Why an input is refused. The app words it in the grower's language. */
export type Problem =
  | { code: 'required' | 'notChosen' | 'notANumber' | 'notWhole' | 'inFuture' }
  | { code: 'noDate' | 'minNotBelowMax' | 'noPlantChosen' | 'gone' }
  | { code: 'nameTaken' }
  | { code: 'tooLong'; limit: number }
  | { code: 'ambiguous'; quantity: Quantity; options: readonly number[] }
  | { code: 'outOfBounds'; quantity: Quantity; suggestion?: number }
  | {
      code: 'beforeGermination' | 'beforeLastEntry' | 'afterFirstEntry'
      day: Day
    }
  | { code: 'beforeMove' | 'afterMove' | 'afterEnd'; day: Day }
  | { code: 'beforeDrying' | 'beforeCuring' | 'afterHarvestRecord'; day: Day }
  | { code: 'dryAboveWet' }
  | { code: 'beforePhase' | 'afterPhase'; phase: Phase; day: Day }
  | { code: 'diaryClosed'; name: string }

export class RuleError extends Data.TaggedError('RuleError')<{
  readonly problem: Problem
}> {}
