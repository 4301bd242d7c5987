import * as Schema from 'effect/Schema'
import { Day } from '../calendar/day'
import { Moment } from '../calendar/moment'
import { Id, Name, Note } from '../common/fields'
import { Medium } from '../grow/schema'
import { HarvestRecord } from '../harvest/schema'
import { Measured } from '../units/quantities'

/** The phases that have targets. */
export const GrowingPhase = Schema.Literals([
  'seedling',
  'vegetative',
  'flowering',
])
export type GrowingPhase = typeof GrowingPhase.Type

export const Phase = Schema.Literals([...GrowingPhase.literals, 'harvested'])
export type Phase = typeof Phase.Type

export const PhaseChange = Schema.Struct({ phase: Phase, date: Day })
export type PhaseChange = typeof PhaseChange.Type

/** A move away from a grow, with what must outlive that grow. */
const PlantMove = Schema.Struct({
  date: Day,
  fromGrowId: Id,
  fromGrowName: Name,
  fromMedium: Medium,
})

export const EarlyEnd = Schema.Struct({
  date: Day,
  reason: Schema.Literals(['male', 'hermaphrodite', 'died', 'pests', 'other']),
  note: Schema.optionalKey(Note),
})

export const Plant = Schema.Struct({
  id: Id,
  growId: Id,
  name: Name,
  strainId: Schema.optionalKey(Id),
  /** Kept here so that a card needs no catalogue. */
  strainName: Schema.optionalKey(Name),
  type: Schema.Literals(['photoperiod', 'autoflower']),
  germinationDate: Day,
  phase: Phase,
  /** Oldest first. The seedling phase starts at germination and has none. */
  phaseChanges: Schema.Array(PhaseChange).check(Schema.isMaxLength(3)),
  vegDaysPlanned: Measured('vegDays'),
  flowerDaysPlanned: Measured('days'),
  autoTotalDays: Measured('days'),
  harvestedAt: Schema.optionalKey(Day),
  waterEveryDays: Schema.optionalKey(Measured('days')),
  harvest: Schema.optionalKey(HarvestRecord),
  ended: Schema.optionalKey(EarlyEnd),
  /** Oldest first. */
  moves: Schema.optionalKey(Schema.Array(PlantMove)),
  createdAt: Moment,
  updatedAt: Moment,
})
export type Plant = typeof Plant.Type
