import { pacer } from '../common/pace'
import { joinBytes, sizeOf } from './bytes'
import { crc32 } from './crc32'
import {
  DirectoryHeader,
  End,
  End64,
  End64Locator,
  ExtraHeader,
  LocalHeader,
  MAX_16,
  MAX_32,
  WideValue,
  ZIP64_EXTRA,
} from './zip-records'

interface ZipInput {
  /** ASCII only. */
  readonly path: string
  readonly pieces: readonly Uint8Array[]
}

const PLAIN = { versionMadeBy: 20, versionNeeded: 20 }
const ZIP64 = { versionMadeBy: 45, versionNeeded: 45 }

const dosStampOf = (at: Date) => ({
  time: (at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1),
  date:
    (Math.max(at.getFullYear() - 1980, 0) << 9) |
    ((at.getMonth() + 1) << 5) |
    at.getDate(),
})

function endOf(count: number, directoryOffset: number, directorySize: number) {
  const end = End.write({
    countOnDisk: Math.min(count, MAX_16),
    count: Math.min(count, MAX_16),
    directorySize,
    directoryOffset: Math.min(directoryOffset, MAX_32),
  })
  if (count < MAX_16 && directoryOffset < MAX_32) return end
  return joinBytes([
    End64.write({
      ...ZIP64,
      restSize: End64.size - 12,
      countOnDisk: count,
      count,
      directorySize,
      directoryOffset,
    }),
    End64Locator.write({
      offset: directoryOffset + directorySize,
      diskCount: 1,
    }),
    end,
  ])
}

/**
 * Streams a zip of files below 4 GB each, holding one at a time. Nothing is
 * compressed, since JPEGs don't shrink.
 */
export async function* writeZip(files: AsyncIterable<ZipInput>, at: Date) {
  const stamp = dosStampOf(at)
  const utf8 = new TextEncoder()
  const directory: Uint8Array[] = []
  let offset = 0

  for await (const { path, pieces } of files) {
    const pause = pacer()
    let crc = 0
    for (const piece of pieces) {
      await pause()
      crc = crc32(piece, crc)
    }
    const name = utf8.encode(path)
    const size = sizeOf(pieces)
    const isFar = offset >= MAX_32
    const fields = {
      ...(isFar ? ZIP64 : PLAIN),
      ...stamp,
      crc,
      packedSize: size,
      size,
      nameLength: name.length,
    }
    const extra = isFar
      ? [
          ExtraHeader.write({ id: ZIP64_EXTRA, length: WideValue.size }),
          WideValue.write({ value: offset }),
        ]
      : []
    const listed = DirectoryHeader.write({
      ...fields,
      extraLength: sizeOf(extra),
      offset: Math.min(offset, MAX_32),
    })
    directory.push(joinBytes([listed, name, ...extra]))

    const header = joinBytes([LocalHeader.write(fields), name])
    yield header
    for (const piece of pieces) yield piece
    offset += header.length + size
  }

  yield joinBytes(directory)
  yield endOf(directory.length, offset, sizeOf(directory))
}
