import { SaveError } from '@fanleaf/shared/diary/errors'
import * as Effect from 'effect/Effect'
import { aPhone, launch, photoFiles } from '@/services/backup/__tests__/phone'
import { FileStore } from '@/services/files/file-store'
import { keepCopies } from '@/services/recovery/keep-copies'
import { twoGrows } from '@/services/store/__tests__/harness'

/** A phone with two grows, both of whose snapshots are written. */
export async function snapshotPhone(diary = twoGrows()) {
  const phone = await aPhone(diary, photoFiles('haze', 'kush'))
  await phone.run(keepCopies)
  return phone
}

export const relaunch = (phone) =>
  launch(new Map(phone.storage.values), phone.contents())

/** Cuts off every stored value that the test accepts, and says how many. */
export function cutOff({ storage: { values } }, isHit, share = 0.5) {
  const hit = [...values].filter(([key, text]) => isHit(key, text))
  for (const [key, text] of hit)
    values.set(key, text.slice(0, text.length * share))
  return hit.length
}

export const holding = (text) => (_, stored) => stored.includes(text)

/** All that the device holds outside the photo folders, as one text. */
export const everyText = (phone) =>
  Object.entries(phone.contents())
    .filter(([path]) => /^(snapshots|undo)/.test(path))
    .map(([, bytes]) => new TextDecoder().decode(bytes))
    .concat([...phone.storage.values.values()])
    .join()

/**
 * Runs a use case on a copy of the phone once for each of its writes, with that
 * write and all later ones failing, as when the app is killed or the disk is
 * full. The last run is whole.
 */
export async function stoppedAtEachWrite(original, useCase, check) {
  for (let allowed = 0, left = -1; left < 0; allowed++) {
    const phone = relaunch(original)
    const files = await phone.run(FileStore)
    left = allowed
    const count = () => {
      if (left-- <= 0) throw new Error('Stopped')
    }
    const step = Effect.try({
      try: count,
      catch: (cause) => new SaveError({ cause }),
    })
    const removeEach = (paths) =>
      Effect.forEach(paths, (path) =>
        Effect.map(step, () => phone.store.files.delete(path))
      )
    phone.storage.hooks.beforeWrite = count
    const stopping = {
      ...files,
      write: (...file) => Effect.andThen(step, files.write(...file)),
      remove: (folder, names) =>
        removeEach(names.map((name) => `${folder}/${name}`)),
      erase: Effect.suspend(() => removeEach([...phone.store.files.keys()])),
    }
    await phone.run(
      Effect.ignore(Effect.provideService(useCase, FileStore, stopping))
    )
    await check(phone, { allowed, isWhole: left >= 0 })
  }
}
