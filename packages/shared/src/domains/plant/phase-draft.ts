import type { Day } from '../calendar/day'
import type { FormResult } from '../common/form-reader'
import type { Digest } from '../entry/digest'
import { firstDateOf } from '../harvest/record'
import {
  checkPhaseChange,
  phaseAfter,
  phaseBefore,
  phaseFields,
} from './phase-rules'
import type { Phase, Plant } from './schema'

interface PhaseDraft {
  readonly phase: Phase
  readonly date: Day | undefined
}

/** A plant that is harvested again starts from the record that it kept. */
export function phaseDraftOf(plant: Plant, today: Day): PhaseDraft {
  const [phase = plant.phase] = phaseChoices(plant)
  const recorded = phase === 'harvested' && firstDateOf(plant.harvest)
  return { phase, date: recorded || today }
}

/** Where a plant can go from its phase: one step on, or one back. */
export const phaseChoices = ({ phase }: Plant) =>
  [phaseAfter(phase), phaseBefore(phase)].filter(
    (choice) => choice !== undefined
  )

export const isStepBack = (plant: Plant, to: Phase) =>
  to !== phaseAfter(plant.phase)

/** Gives the plant in its new phase. A step back takes the last change away. */
export function readPhaseDraft(
  { phase, date }: PhaseDraft,
  plant: Plant,
  digest: Digest,
  today: Day
): FormResult<Plant> {
  if (isStepBack(plant, phase)) {
    return {
      value: { ...plant, ...phaseFields(plant.phaseChanges.slice(0, -1)) },
      problems: {},
    }
  }
  if (!date) return { value: undefined, problems: { date: { code: 'noDate' } } }
  const problem = checkPhaseChange(plant, { phase, date }, digest, today)
  return problem
    ? { value: undefined, problems: { date: problem } }
    : {
        value: {
          ...plant,
          ...phaseFields([...plant.phaseChanges, { phase, date }]),
        },
        problems: {},
      }
}
