import * as Schema from 'effect/Schema'

/** A backup can't be read or made. Nothing changed. */
export class BackupError extends Schema.TaggedError<BackupError>()(
  'BackupError',
  {
    reason: Schema.Literals([
      'empty',
      'foreign',
      'truncated',
      'damaged',
      'newerFormat',
      'tooLarge',
      'tooManyFiles',
      'encrypted',
      'unsupportedCompression',
      'severalBackups',
      'zipInZip',
      'notUtf8',
      'unreadable',
    ]),
    /** The file in the archive, or the part of the diary, that is at fault. */
    where: Schema.optional(Schema.String),
  }
) {}

export const refusal = (reason: BackupError['reason'], where?: string) =>
  new BackupError({ reason, where })
