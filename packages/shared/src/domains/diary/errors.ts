import * as Schema from 'effect/Schema'

/** A write failed. Nothing changed, in storage or in memory. */
export class SaveError extends Schema.TaggedError<SaveError>()('SaveError', {
  cause: Schema.Unknown,
}) {}

/** Something stored can't be read. It is left exactly as it is. */
export class ReadError extends Schema.TaggedError<ReadError>()('ReadError', {
  reason: Schema.Literals([
    'damaged',
    'unavailable',
    'newerFormat',
    'openElsewhere',
  ]),
  cause: Schema.Unknown,
}) {}
