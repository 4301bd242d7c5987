// fflate writes no zip64, which ten years of photos come close to needing, and
// reads a directory only from memory. So the records are laid out here, after
// PKWARE's APPNOTE, and fflate does the inflating.

/** A little-endian record: a signature, then fields of the given widths. */
function record<Field extends string>(
  signature: readonly number[],
  widths: Record<Field, number>
) {
  let size = signature.length
  const fields = (Object.keys(widths) as Field[]).map((name) => {
    const from = size
    size += widths[name]
    return { name, from, to: size }
  })
  const isAt = (bytes: Uint8Array, at = 0) =>
    signature.every((byte, index) => bytes[at + index] === byte)

  return {
    size,
    isAt,
    /** Fields left out are zero. */
    write(values: Partial<Record<Field, number>>) {
      const bytes = new Uint8Array(size)
      bytes.set(signature)
      for (const { name, from, to } of fields) {
        let rest: number = values[name] ?? 0
        for (let index = from; index < to; index++) {
          bytes[index] = rest % 256
          rest = Math.floor(rest / 256)
        }
      }
      return bytes
    },
    /** Undefined where no such record stands. */
    read(bytes: Uint8Array, at = 0) {
      if (at + size > bytes.length || !isAt(bytes, at)) return undefined
      const values = {} as Record<Field, number>
      for (const { name, from, to } of fields) {
        let value = 0
        for (let index = to - 1; index >= from; index--) {
          value = value * 256 + (bytes[at + index] ?? 0)
        }
        values[name] = value
      }
      return values
    },
  }
}

const PK = [0x50, 0x4b]

const FILE_FIELDS = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  time: 2,
  date: 2,
  crc: 4,
  packedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
}

export const LocalHeader = record([...PK, 3, 4], FILE_FIELDS)

export const DirectoryHeader = record([...PK, 1, 2], {
  versionMadeBy: 2,
  ...FILE_FIELDS,
  commentLength: 2,
  disk: 2,
  attributes: 6,
  offset: 4,
})

export const ExtraHeader = record([], { id: 2, length: 2 })
export const WideValue = record([], { value: 8 })

export const End = record([...PK, 5, 6], {
  disks: 4,
  countOnDisk: 2,
  count: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
})

export const End64 = record([...PK, 6, 6], {
  restSize: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  disks: 8,
  countOnDisk: 8,
  count: 8,
  directorySize: 8,
  directoryOffset: 8,
})

export const End64Locator = record([...PK, 6, 7], {
  disk: 4,
  offset: 8,
  diskCount: 4,
})

export const ZIP64_EXTRA = 1

/** A field at its highest value says that the real one is in a zip64 record. */
export const MAX_16 = 0xffff
export const MAX_32 = 0xffffffff
