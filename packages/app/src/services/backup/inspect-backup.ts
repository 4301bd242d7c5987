import { type Backup, photoNamesOf } from '@fanleaf/shared/backup/format'
import { isBlank } from '@fanleaf/shared/backup/merge'
import {
  planMerge,
  planReplace,
  type RestorePlan,
} from '@fanleaf/shared/backup/plan'
import { EMPTY_DIARY } from '@fanleaf/shared/diary/schema'
import * as Effect from 'effect/Effect'
import { attempt } from '@/services/backup/attempt'
import { type OnProgress, trackProgress } from '@/services/backup/progress'
import { FileExchange, type PickedFile } from '@/services/files/file-exchange'
import { FileStore } from '@/services/files/file-store'
import { findTrouble } from '@/services/recovery/find-trouble'
import { readMended } from '@/services/recovery/read-mended'
import { openElsewhere } from '@/services/store/attempts'

export interface Inspection {
  readonly fileName: string
  readonly backup: Backup
  readonly photoCount: number
  /** Those of its photos that the device lacks. */
  readonly newPhotoCount: number
  /** Photos that its entries show, and neither the file nor the device has. */
  readonly missingPhotoCount: number
  /**
   * The diary on the device. On a blank one, merging is all there is to offer.
   * An unreadable one can only be replaced.
   */
  readonly present: 'blank' | 'inUse' | 'unreadable'
  readonly merge: RestorePlan
  readonly replace: RestorePlan
  /** Closes the file. Run it once the grower has restored or left. */
  readonly release: Effect.Effect<void>
}

const release = (file: PickedFile) =>
  Effect.ignore(Effect.tryPromise(() => file.release()))

const inspect = Effect.fnUntraced(function* (
  picked: PickedFile,
  onProgress: OnProgress
) {
  const store = yield* FileStore

  onProgress(0)
  const backup = yield* attempt(async () => {
    const { openBackup } = await import('@fanleaf/shared/backup/open-backup')
    return openBackup(picked)
  })
  const advance = trackProgress(backup.files, onProgress)
  for (const file of backup.files) {
    yield* attempt(file.read)
    advance(file)
  }

  const photos = backup.files.filter(({ folder }) => folder === 'photos')
  const lacking = new Set(photoNamesOf(backup.diary.entries))
  for (const { name } of yield* store.list('photos')) lacking.delete(name)
  const newPhotoCount = photos.filter(({ name }) => lacking.has(name)).length

  const trouble = yield* findTrouble
  if (trouble?.reason === 'openElsewhere') yield* openElsewhere()
  const diary = trouble ? undefined : (yield* readMended).diary
  const inspection: Inspection = {
    fileName: picked.name,
    backup,
    photoCount: photos.length,
    newPhotoCount,
    missingPhotoCount: lacking.size - newPhotoCount,
    present: !diary ? 'unreadable' : isBlank(diary) ? 'blank' : 'inUse',
    merge: planMerge(diary ?? EMPTY_DIARY, backup),
    replace: planReplace(diary ?? EMPTY_DIARY, backup),
    release: release(picked),
  }
  return inspection
})

/**
 * Lets the grower pick a backup, checks all of it, and says what restoring it
 * would do. Undefined when the picker is closed. It changes nothing.
 */
export const inspectBackup = Effect.fnUntraced(function* (
  onProgress: OnProgress
) {
  const exchange = yield* FileExchange
  const picked = yield* exchange.pick
  if (!picked) return undefined
  return yield* Effect.onError(inspect(picked, onProgress), () =>
    release(picked)
  )
})
