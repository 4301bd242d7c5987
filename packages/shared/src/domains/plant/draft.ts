import { type Day, earlierDay, laterDay, shiftDay } from '../calendar/day'
import type { Unstamped } from '../common/fields'
import { formReader } from '../common/form-reader'
import type { Digest } from '../entry/digest'
import { resultsOf } from '../run/strain-results'
import { plantTypeOf } from '../strain/draft'
import type { Strain } from '../strain/schema'
import { type NumberInput, readNumber } from '../units/number-input'
import { STORED_UNITS } from '../units/schema'
import { currentPhaseSince } from './history'
import { SEEDLING_DAYS } from './outlook'
import {
  checkFirstDay,
  checkGermination,
  checkPhaseChange,
  phaseFields,
} from './phase-rules'
import { Phase, type PhaseChange, type Plant } from './schema'

export type PlantInput = Unstamped<Plant>

export interface PlantDraft
  extends Pick<Plant, 'name' | 'strainId' | 'strainName' | 'type' | 'phase'> {
  /** Whether the type is the grower's choice, which no strain overrules. */
  readonly isTypeChosen: boolean
  readonly germinationDate: Day | undefined
  /** The phase dates that the grower knows. One left blank is undefined. */
  readonly since: Partial<Record<Phase, Day | undefined>>
  readonly vegDaysPlanned: NumberInput
  readonly flowerDaysPlanned: NumberInput
  readonly autoTotalDays: NumberInput
  readonly waterEveryDays: NumberInput
}

export const DEFAULT_PLAN = {
  vegDaysPlanned: 28,
  flowerDaysPlanned: 63,
  autoTotalDays: 75,
}

export function plantDraftOf(plant: Plant | undefined, today: Day): PlantDraft {
  const { vegDaysPlanned, flowerDaysPlanned, autoTotalDays } =
    plant ?? DEFAULT_PLAN
  return {
    name: plant?.name ?? '',
    strainId: plant?.strainId,
    strainName: plant?.strainName,
    type: plant?.type ?? 'photoperiod',
    isTypeChosen: plant !== undefined,
    germinationDate: plant?.germinationDate ?? today,
    phase: plant?.phase ?? 'seedling',
    since: Object.fromEntries(
      (plant?.phaseChanges ?? []).map(({ phase, date }) => [phase, date])
    ),
    vegDaysPlanned,
    flowerDaysPlanned,
    autoTotalDays,
    waterEveryDays: plant?.waterEveryDays ?? '',
  }
}

/**
 * Links a strain, or none, and lets it fill in what the grower left alone. Of
 * a saved plant, that is only days still at their default before the harvest.
 * The days that the grower's own plants took come before the catalogue's.
 */
export function withStrain(
  draft: PlantDraft,
  strain: Strain | undefined,
  original: Plant | undefined,
  grown: readonly Plant[] = []
): PlantDraft {
  const own = resultsOf(grown, strain?.id)
  const type = plantTypeOf(strain)
  const days = (key: keyof typeof DEFAULT_PLAN, ofType: Plant['type']) => {
    const isSettled =
      typeof draft[key] === 'string'
        ? draft[key].trim() !== ''
        : original &&
          (original.harvestedAt || original[key] !== DEFAULT_PLAN[key])
    if (isSettled) return draft[key]
    return (
      own[ofType]?.value ||
      (type === ofType && strain?.floweringDays) ||
      DEFAULT_PLAN[key]
    )
  }
  return {
    ...draft,
    strainId: strain?.id,
    strainName: strain?.name,
    type: draft.isTypeChosen ? draft.type : type,
    flowerDaysPlanned: days('flowerDaysPlanned', 'photoperiod'),
    autoTotalDays: days('autoTotalDays', 'autoflower'),
  }
}

/** The start of each phase reached: as given, else as the plan would have it. */
export function phaseDatesOf(draft: PlantDraft, today: Day) {
  const { since, germinationDate = today } = draft
  const vegDays =
    readNumber(draft.vegDaysPlanned, 'vegDays', STORED_UNITS).value ?? 0
  const planned = (from: Day, days: number, latest: Day) =>
    laterDay(from, earlierDay(shiftDay(from, days), latest))
  const vegetative = planned(
    germinationDate,
    SEEDLING_DAYS,
    earlierDay(since.flowering ?? today, today)
  )
  const flowering = planned(since.vegetative ?? vegetative, vegDays, today)
  const dates: PlantDraft['since'] = { vegetative, flowering, ...since }

  return Phase.literals
    .slice(1, Phase.literals.indexOf(draft.phase) + 1)
    .map((phase) => ({
      phase,
      date: dates[phase],
      isAssumed: !(phase in since),
    }))
}

interface Surroundings {
  readonly growId: string
  readonly original: Plant | undefined
  readonly digest: Digest
  readonly today: Day
}

export function readPlantDraft(
  draft: PlantDraft,
  { growId, original, digest, today }: Surroundings
) {
  const read = formReader(STORED_UNITS)
  const name = read.name('name', draft.name)
  const { germinationDate = today, type, strainId, strainName } = draft
  // After a flight west, today can lie before a date that is already stored.
  const latest = original ? laterDay(today, currentPhaseSince(original)) : today

  const phaseChanges: PhaseChange[] = []
  for (const { phase, date } of phaseDatesOf(draft, today)) {
    read.check(phase, !date && { code: 'noDate' })
    if (!date) continue
    read.check(
      phase,
      checkPhaseChange(
        { ...original, germinationDate, phaseChanges },
        { phase, date },
        digest,
        latest
      )
    )
    phaseChanges.push({ phase, date })
  }
  read.check('germinationDate', !draft.germinationDate && { code: 'noDate' })
  read.check(
    'germinationDate',
    checkGermination(germinationDate, phaseChanges[0], digest, latest)
  )
  read.check(
    'germinationDate',
    original && checkFirstDay(original, germinationDate)
  )

  // The other type's fields are out of sight, so they can't stop a save.
  const days = (key: keyof typeof DEFAULT_PLAN, ofType: Plant['type']) =>
    type === ofType
      ? read.number(
          key,
          key === 'vegDaysPlanned' ? 'vegDays' : 'days',
          draft[key]
        )
      : (original ?? DEFAULT_PLAN)[key]

  return read.result<PlantInput>({
    ...original,
    ...phaseFields(phaseChanges),
    growId,
    name,
    strainId,
    strainName,
    type,
    germinationDate,
    vegDaysPlanned: days('vegDaysPlanned', 'photoperiod'),
    flowerDaysPlanned: days('flowerDaysPlanned', 'photoperiod'),
    autoTotalDays: days('autoTotalDays', 'autoflower'),
    waterEveryDays: read.optionalNumber(
      'waterEveryDays',
      'days',
      draft.waterEveryDays
    ),
  })
}
