import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode } from 'expo-file-system'
import type { PickedFile } from '@/services/files/file-exchange'
import { discard, newScratchFile } from '@/services/files/native-files'
import { errand } from '@/services/lock/errand'

/** iOS hands over a copy in the app's inbox, Android the grower's own file. */
const isCopy = ({ uri }: File) => /^file:.*\/tmp\/[^/]+-Inbox\//.test(uri)

/** Some Android providers only stream, and a stream has no position. */
function canSeek(file: File) {
  const handle = file.open(FileMode.ReadOnly)
  const { offset } = handle
  handle.close()
  return offset !== null
}

export async function pickDocument(
  signal: AbortSignal
): Promise<PickedFile | undefined> {
  // The picker would copy gigabytes on the main thread.
  const { assets } = await errand(() =>
    getDocumentAsync({ copyToCacheDirectory: false })
  )
  const asset = assets?.[0]
  if (!asset) return undefined

  const picked = new File(asset.uri)
  let copy = isCopy(picked) ? picked : undefined
  try {
    if (!copy && !canSeek(picked)) {
      copy = newScratchFile('picked').file
      await picked.copy(copy)
    }
    if (signal.aborted) throw new Error('Nobody waits for the picked file')
    const handle = (copy ?? picked).open(FileMode.ReadOnly)
    // The handle has one position, so reads take turns.
    let turn: Promise<unknown> = Promise.resolve()
    return {
      name: asset.name,
      size: handle.size ?? 0,
      read: (offset, length) => {
        const bytes = turn.then(() => {
          handle.offset = offset
          return handle.readBytes(length)
        })
        turn = bytes.catch(() => undefined)
        return bytes
      },
      release: async () => {
        await turn
        handle.close()
        if (copy) discard(copy)
      },
    }
  } catch (cause) {
    if (copy) discard(copy)
    throw cause
  }
}
