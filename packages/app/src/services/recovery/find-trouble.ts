import type { ReadError } from '@fanleaf/shared/diary/errors'
import { FORMAT_VERSION } from '@fanleaf/shared/diary/schema'
import type { Settings } from '@fanleaf/shared/settings/schema'
import * as Effect from 'effect/Effect'
import { getOutline } from '@/services/diary/get-outline'
import { readRemainingSettings } from '@/services/recovery/read-remains'
import {
  type Head,
  readAnyHeads,
  readHeads,
} from '@/services/recovery/snapshot-files'
import { finishErasing } from '@/services/settings/delete-all-data'
import { ROOT_KEY } from '@/services/store/format'
import { KeyValue } from '@/services/store/key-value'
import { forgiving, listFolders } from '@/services/store/salvage'

/** Why the diary can't be shown, and what is left of it. */
export interface Trouble {
  /** `emptied`: the store is as on a fresh install, but a snapshot exists. */
  readonly reason: ReadError['reason'] | 'emptied'
  /** Whether the diary had the app lock on, or may have had. */
  readonly appLock: boolean
  readonly settings?: Settings
  readonly snapshot?: Pick<Head, 'savedAt' | 'counts'>
  /** Whether the store still holds any values. */
  readonly hasRemains?: boolean
}

const findReason = Effect.gen(function* () {
  yield* finishErasing
  const { settings } = yield* getOutline
  if (settings.ageConfirmedAt) return undefined
  const isEmpty = (yield* (yield* KeyValue).get(ROOT_KEY)) === undefined
  return isEmpty && (yield* readAnyHeads).length > 0 ? 'emptied' : undefined
}).pipe(
  Effect.catch((error) =>
    Effect.succeed(error._tag === 'ReadError' ? error.reason : 'unavailable')
  )
)

const describe = Effect.fnUntraced(function* (reason: Trouble['reason']) {
  const heads = yield* readAnyHeads
  const settings = yield* readRemainingSettings
  const folders = yield* listFolders(forgiving(yield* KeyValue))
  const isNewer =
    reason !== 'openElsewhere' &&
    heads.some(({ format }) => format > FORMAT_VERSION)
  const trouble: Trouble = {
    reason: isNewer ? 'newerFormat' : reason,
    appLock: settings.appLock || heads.some((head) => head.settings.appLock),
    settings,
    snapshot: (yield* readHeads)[0],
    hasRemains: Object.keys(folders).length > 0,
  }
  return trouble
})

/** The first thing that a launch runs. Null when the diary can be shown. */
export const findTrouble = Effect.gen(function* () {
  const reason = yield* findReason
  if (!reason) return null
  return yield* Effect.orElseSucceed(
    describe(reason),
    (): Trouble => ({ reason, appLock: true })
  )
})
