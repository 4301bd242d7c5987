import type { RemovedKeys } from '@fanleaf/shared/backup/undo'
import type { Change } from '@fanleaf/shared/diary/change'
import { COLLECTION_NAMES } from '@fanleaf/shared/diary/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { writeJsonFile } from '@/services/files/json-files'
import {
  type Head,
  headFile,
  inTurn,
  readHeads,
} from '@/services/recovery/snapshot-files'
import { seriesFolder } from '@/services/store/format'

function struckOff(head: Head, { remove = {}, put = {} }: Change): Head {
  const parts = { ...head.parts }
  const strike = (name: string, key: string) => {
    const part = parts[name]
    if (part) parts[name] = { ...part, deleted: [...(part.deleted ?? []), key] }
  }
  for (const name of COLLECTION_NAMES)
    for (const key of remove[name] ?? []) strike(name, key)
  for (const { id, plantId } of remove.entries ?? [])
    if (!put.entries?.some((entry) => entry.id === id))
      strike(seriesFolder('entries', plantId), id)
  return { ...head, parts }
}

/** What was struck off the snapshots since they were last written. */
export const readRemoved = Effect.map(readHeads, (heads) => {
  const removed: RemovedKeys = {}
  for (const [part, { deleted }] of heads.flatMap(({ parts }) =>
    Object.entries(parts)
  )) {
    if (!deleted) continue
    const name = COLLECTION_NAMES.find((one) => one === part) ?? 'entries'
    removed[name] = deleted.concat(removed[name] ?? [])
  }
  return removed
})

/**
 * Commits a change, and strikes what it removes off both snapshots, so that no
 * recovery brings it back. `keepCopies` then takes it out of every copy.
 */
export const commitRemoval = Effect.fnUntraced(function* (change: Change) {
  yield* (yield* DiaryRepository).commit(change)
  yield* readHeads.pipe(
    Effect.flatMap((heads) =>
      Effect.forEach(heads, (head) =>
        writeJsonFile('snapshots', headFile(head.slot), struckOff(head, change))
      )
    ),
    Effect.ignore
  )
}, inTurn)
