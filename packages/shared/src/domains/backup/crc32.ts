// Every byte of a backup passes through here. Without a JIT, taking eight bytes
// a step ("slicing-by-8") is much faster than fflate's one.

const POLYNOMIAL = 0xedb88320

type Table = Int32Array
type Tables = [Table, Table, Table, Table, Table, Table, Table, Table]

/** Table n holds the remainder of each byte followed by n zero bytes. */
const TABLES = Array.from({ length: 8 }, (_, zeros) =>
  Int32Array.from({ length: 256 }, (_, byte) => {
    let rest = byte
    for (let bit = 0; bit < 8 * (zeros + 1); bit++) {
      rest = (rest & 1 ? POLYNOMIAL : 0) ^ (rest >>> 1)
    }
    return rest
  })
) as Tables

/** Zip's checksum. Pass the result so far to continue with another piece. */
export function crc32(bytes: Uint8Array, soFar = 0) {
  const [t0, t1, t2, t3, t4, t5, t6, t7] = TABLES
  // Words need alignment. Every phone and browser reads them little-endian.
  const { buffer, byteOffset } =
    bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes)
  const wordCount = (bytes.length >>> 3) * 2
  const words = new Int32Array(buffer, byteOffset, wordCount)

  let crc = ~soFar
  // biome-ignore-start lint/style/noNonNullAssertion: every index is in range
  for (let at = 0; at < wordCount; at += 2) {
    const low = words[at]! ^ crc
    const high = words[at + 1]!
    crc =
      t7[low & 255]! ^
      t6[(low >> 8) & 255]! ^
      t5[(low >> 16) & 255]! ^
      t4[low >>> 24]! ^
      t3[high & 255]! ^
      t2[(high >> 8) & 255]! ^
      t1[(high >> 16) & 255]! ^
      t0[high >>> 24]!
  }
  for (let at = wordCount * 4; at < bytes.length; at++) {
    crc = t0[(crc ^ bytes[at]!) & 255]! ^ (crc >>> 8)
  }
  // biome-ignore-end lint/style/noNonNullAssertion: every index is in range
  return ~crc >>> 0
}
