import type { FileSource } from '@fanleaf/shared/common/file-source'
import type { ReadOptions } from '@fanleaf/shared/sensor/read-file'
import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'

/** Reads a picked file as far as the answers allow. It stores nothing. */
export const previewFile = (
  file: FileSource,
  options: Omit<ReadOptions, 'now' | 'signal'>
) =>
  Effect.flatMap(now, (moment) =>
    Effect.tryPromise(async (signal) => {
      // The reader and PapaParse load with the first file, not with the app.
      const reader = await import('@fanleaf/shared/sensor/read-file')
      return reader.readSensorFile(file, { ...options, now: moment, signal })
    })
  )
