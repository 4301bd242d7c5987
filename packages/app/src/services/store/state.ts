import { EMPTY_DIARY, type Outline } from '@fanleaf/shared/diary/schema'
import type { Core, SeriesName } from '@fanleaf/shared/diary/series'
import { sparseDecoder } from '@fanleaf/shared/diary/sparse-decoder'
import { Digest } from '@fanleaf/shared/entry/digest'
import { memoize } from 'effect/Function'
import * as Option from 'effect/Option'
import type { Row, Top } from '@/services/store/format'

export interface Page {
  readonly ref: string
  readonly rows: readonly Row[]
}

/** One committed diary, as far as a launch loads it. It never changes. */
export interface State {
  readonly core: Core
  readonly pages: Readonly<Record<SeriesName, readonly Page[]>>
  /** Absent until the first commit. */
  readonly refs?: { readonly top: string } & Top['collections']
}

const { entries: _entries, sensorHours: _hours, ...EMPTY_CORE } = EMPTY_DIARY

export const EMPTY_STATE: State = {
  core: EMPTY_CORE,
  pages: { entries: [], sensorHours: [] },
}

export const rowsByOwner = memoize(
  ({ rows }: Page) => new Map(rows.map((row) => [row.owner, row]))
)

export function rowOf(pages: readonly Page[], owner: string) {
  const page = pages.findLast((one) => rowsByOwner(one).has(owner))
  return page && rowsByOwner(page).get(owner)
}

const digestIn = memoize((row: Row) =>
  Option.liftThrowable(sparseDecoder(Digest))(row.digest)
)

// A digest that won't decode counts as none: the plant's next save derives it anew.
const digestsOf = memoize((pages: readonly Page[]): Outline['digests'] => ({
  get(plantId) {
    const row = rowOf(pages, plantId)
    return row && Option.getOrUndefined(digestIn(row))
  },
}))

export const outlineOf = memoize(
  ({ core, pages }: State): Outline => ({
    ...core,
    digests: digestsOf(pages.entries),
  })
)
