import * as Schema from 'effect/Schema'
import { Moment } from '../calendar/moment'
import { Id, Name, Note, Stars } from '../common/fields'
import { Measured } from '../units/quantities'

export const Genetics = Schema.Literals(['indica', 'sativa', 'hybrid'])
export type Genetics = typeof Genetics.Type

export const StrainEffect = Schema.Literals([
  'relaxed',
  'happy',
  'euphoric',
  'uplifting',
  'creative',
  'energetic',
  'focused',
  'sleepy',
  'giggly',
  'talkative',
  'hungry',
  'tingly',
  'calm',
])
export type StrainEffect = typeof StrainEffect.Type

export const Strain = Schema.Struct({
  id: Id,
  name: Name,
  genetics: Genetics,
  thcPct: Schema.optionalKey(Measured('potency')),
  cbdPct: Schema.optionalKey(Measured('potency')),
  origin: Schema.optionalKey(Name),
  producer: Schema.optionalKey(Name),
  irradiated: Schema.optionalKey(Schema.Boolean),
  effects: Schema.Array(StrainEffect),
  rating: Schema.optionalKey(Stars),
  aliases: Schema.optionalKey(Schema.Array(Name)),
  /** Days of flowering; for an autoflower, days from seed to harvest. */
  floweringDays: Schema.optionalKey(Measured('days')),
  autoflower: Schema.optionalKey(Schema.Boolean),
})
export type Strain = typeof Strain.Type

export const OwnStrain = Schema.Struct({ ...Strain.fields, updatedAt: Moment })
export type OwnStrain = typeof OwnStrain.Type

export const Favorite = Schema.Struct({
  strainId: Id,
  addedAt: Moment,
  updatedAt: Moment,
})
export type Favorite = typeof Favorite.Type

/** The grower's own rating of a strain, and their note on it. */
export const StrainNote = Schema.Struct({
  strainId: Id,
  rating: Schema.optionalKey(Stars),
  note: Schema.optionalKey(Note),
  updatedAt: Moment,
})
export type StrainNote = typeof StrainNote.Type
