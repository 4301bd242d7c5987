import type { PhotoFile } from '@fanleaf/shared/backup/format'
import { totalSizeOf } from '@fanleaf/shared/backup/limits'

/** Hears the share that is done, from 0 to 1, at most once per percent. */
export type OnProgress = (share: number) => void

/** Reports 0, and returns what to call as each of the files is done. */
export function trackProgress(
  files: readonly PhotoFile[],
  onProgress: OnProgress
) {
  const total = totalSizeOf(files)
  let done = 0
  let reported = 0
  onProgress(0)
  return ({ size }: PhotoFile) => {
    done += size
    const percent = Math.floor((100 * done) / total)
    if (percent > reported) {
      reported = percent
      onProgress(percent / 100)
    }
  }
}
