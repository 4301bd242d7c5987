import { PHOTO_FOLDERS, type PhotoFolder } from '@fanleaf/shared/backup/format'
import type { DraftPhoto } from '@fanleaf/shared/photo/draft'
import { takenAt } from '@fanleaf/shared/photo/taken-at'
import * as Effect from 'effect/Effect'
import { holdPhotos } from '@/services/backup/held-photos'
import { now } from '@/services/diary/now'
import { FileStore } from '@/services/files/file-store'
import { Ids } from '@/services/ids/ids'
import { noteLoosePhotos } from '@/services/photos/loose-photos'
import type { JpegSize, Picture } from '@/services/photos/photo-picker'
import { sweepPhotos } from '@/services/photos/sweep-photos'

const SIZES: Record<PhotoFolder, JpegSize> = {
  photos: { longSide: 2048, quality: 0.85 },
  thumbnails: { longSide: 480, quality: 0.75 },
}

export interface Intake {
  /** How many more photos the form takes. */
  readonly room: number
  /** Told when pictures have come, and copying them begins. */
  readonly onStart: () => void
  /** Gets each photo once it is stored, and has to hold it from then on. */
  readonly onPhoto: (photo: DraftPhoto) => void
}

const storePicture = (picture: Picture, { onPhoto }: Intake) =>
  holdPhotos(
    Effect.fnUntraced(function* (held) {
      const files = yield* FileStore
      const name = `${(yield* Ids).next()}.jpg`
      held.add(name)
      yield* noteLoosePhotos([name])
      for (const folder of PHOTO_FOLDERS)
        yield* files.write(folder, name, [yield* picture.toJpeg(SIZES[folder])])
      onPhoto({ name, at: takenAt(yield* picture.exif, yield* now) })
    })
  ).pipe(Effect.onError(() => sweepPhotos))

/** Copies pictures into the app one by one, and tells which it left out. */
export const storePictures = (pictures: readonly Picture[], intake: Intake) =>
  Effect.gen(function* () {
    const unreadable: Picture['fileName'][] = []
    if (pictures.length > 0) intake.onStart()
    for (const picture of pictures.slice(0, intake.room)) {
      yield* Effect.catchTag(storePicture(picture, intake), 'PhotoError', () =>
        Effect.sync(() => unreadable.push(picture.fileName))
      )
    }
    return { unreadable, wereTooMany: pictures.length > intake.room }
  }).pipe(Effect.ensuring(Effect.forEach(pictures, ({ release }) => release)))

export type LeftOut = Effect.Success<ReturnType<typeof storePictures>>
