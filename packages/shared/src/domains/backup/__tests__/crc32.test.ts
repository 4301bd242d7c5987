import * as zlib from 'node:zlib'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { crc32 } from '../crc32'

test('the checksum equals zlib’s, wherever the bytes are split', () => {
  const bytes = fc.uint8Array({ maxLength: 300, size: 'max' })
  fc.assert(
    fc.property(bytes, fc.nat(300), (whole, at) => {
      const sum = crc32(whole.subarray(at), crc32(whole.subarray(0, at)))
      expect(sum).toBe(zlib.crc32(whole))
    }),
    { numRuns: 500 }
  )
})
