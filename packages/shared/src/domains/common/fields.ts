import * as Schema from 'effect/Schema'

export const MAX_NAME_LENGTH = 120
export const MAX_NOTE_LENGTH = 10_000

export const Id = Schema.String.check(
  Schema.isPattern(/^[A-Za-z0-9][\w.-]{0,63}$/)
)

export const Name = Schema.String.check(
  Schema.isBetweenLength(1, MAX_NAME_LENGTH)
)

export const Note = Schema.String.check(
  Schema.isBetweenLength(1, MAX_NOTE_LENGTH)
)

export const Stars = Schema.Finite.check(
  Schema.isBetween({ minimum: 0, maximum: 5 })
)

/** A bare file name in the photo folder. It can never be a path. */
export const PhotoName = Schema.String.check(
  Schema.isPattern(/^[A-Za-z0-9][\w-]{0,63}\.jpg$/)
)

type Stamps = 'id' | 'createdAt' | 'updatedAt'

/** A record on its way to the store, which a new one reaches without stamps. */
export type Unstamped<T> = Omit<T, Stamps> & Partial<Pick<T, Stamps & keyof T>>
