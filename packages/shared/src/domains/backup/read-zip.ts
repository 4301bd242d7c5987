import { Inflate } from 'fflate'
import type { FileSource } from '../common/file-source'
import { pacer } from '../common/pace'
import { crc32 } from './crc32'
import { refusal } from './errors'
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

type Listed = NonNullable<ReturnType<typeof DirectoryHeader.read>>
export type Member = Readonly<Listed> & { readonly path: string }

const STORED = 0
const DEFLATED = 8
const ENCRYPTED_FLAG = 1
const MAX_LISTING_BYTES = 256
const STORED_PIECE = 2 ** 20
/** Small, because a piece can inflate a thousandfold. */
const DEFLATED_PIECE = 2 ** 16

const names = new TextDecoder()

/** Some Windows tools write backslashes. */
const pathOf = (bytes: Uint8Array) => names.decode(bytes).replace(/\\/g, '/')

async function readEnd(source: FileSource) {
  const length = Math.min(source.size, End64Locator.size + End.size + MAX_16)
  const tail = await source.read(source.size - length, length)
  for (let at = tail.length - End.size; at >= 0; at--) {
    const end = End.read(tail, at)
    if (!end) continue
    const locator = End64Locator.read(tail, at - End64Locator.size)
    if (!locator) return end
    return locator.offset < source.size
      ? End64.read(await source.read(locator.offset, End64.size))
      : undefined
  }
  throw refusal('truncated')
}

/** Fills in the values that were too large for their fields. */
function widen(listed: Listed, extra: Uint8Array) {
  let at = 0
  let header = ExtraHeader.read(extra)
  while (header && header.id !== ZIP64_EXTRA) {
    at += ExtraHeader.size + header.length
    header = ExtraHeader.read(extra, at)
  }
  at += ExtraHeader.size
  for (const field of ['size', 'packedSize', 'offset'] as const) {
    if (listed[field] !== MAX_32) continue
    const wide = WideValue.read(extra, at)
    if (!wide) throw refusal('damaged')
    listed[field] = wide.value
    at += WideValue.size
  }
  return listed
}

/** What the central directory lists. */
export async function listMembers(source: FileSource, maxCount: number) {
  const end = await readEnd(source)
  if (!end || end.directoryOffset + end.directorySize > source.size) {
    throw refusal('damaged')
  }
  if (
    end.count > maxCount ||
    end.directorySize > maxCount * MAX_LISTING_BYTES
  ) {
    throw refusal('tooManyFiles')
  }

  const directory = await source.read(end.directoryOffset, end.directorySize)
  const pause = pacer()
  const members: Member[] = []
  for (let at = 0; at < directory.length;) {
    const listed = DirectoryHeader.read(directory, at)
    if (!listed) throw refusal('damaged')
    const nameAt = at + DirectoryHeader.size
    const extraAt = nameAt + listed.nameLength
    const commentAt = extraAt + listed.extraLength
    const path = pathOf(directory.subarray(nameAt, extraAt))
    const wide = widen(listed, directory.subarray(extraAt, commentAt))
    if (wide.offset + wide.packedSize > end.directoryOffset) {
      throw refusal('damaged')
    }
    members.push({ ...wide, path })
    at = commentAt + listed.commentLength
    await pause()
  }
  if (members.length !== end.count) throw refusal('damaged')
  return members
}

/** Where a member's bytes start. Its own header must bear the listed name. */
export async function locate(source: FileSource, member: Member) {
  const length = LocalHeader.size + member.nameLength
  const bytes = await source.read(member.offset, length)
  const header = LocalHeader.read(bytes)
  if (
    header?.nameLength !== member.nameLength ||
    pathOf(bytes.subarray(LocalHeader.size)) !== member.path
  ) {
    throw refusal('damaged')
  }
  return member.offset + length + header.extraLength
}

/** A member's bytes, checked against the directory's size and checksum. */
export async function readMember(source: FileSource, member: Member) {
  const { path, flags, method, packedSize } = member
  if (flags & ENCRYPTED_FLAG) throw refusal('encrypted')
  if (method !== STORED && method !== DEFLATED) {
    throw refusal('unsupportedCompression', path)
  }
  const start = await locate(source, member)

  const pieces: Uint8Array[] = []
  let crc = 0
  let size = 0
  const take = (piece: Uint8Array) => {
    size += piece.length
    if (size > member.size) return
    crc = crc32(piece, crc)
    pieces.push(piece)
  }
  const inflate = method === DEFLATED ? new Inflate(take) : undefined
  const step = inflate ? DEFLATED_PIECE : STORED_PIECE

  for (let at = 0; at < packedSize && size <= member.size; at += step) {
    const piece = await source.read(start + at, Math.min(step, packedSize - at))
    try {
      if (inflate) inflate.push(piece, at + step >= packedSize)
      else take(piece)
    } catch {
      throw refusal('damaged', path)
    }
  }
  if (size !== member.size || crc !== member.crc) {
    throw refusal('damaged', path)
  }
  return pieces
}
