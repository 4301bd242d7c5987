import { largeDiary } from '@test/fixtures/large-diary'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { digestOf } from '../../entry/digest'
import { joinDigests } from '../join-digests'

it('gives the digest of the whole, wherever the entries are cut', () => {
  const { entries } = largeDiary({ entries: 30, photos: 4 })
  fc.assert(
    fc.property(fc.shuffledSubarray(entries), fc.nat(12), (some, cut) => {
      const newer = digestOf(some.slice(0, cut))
      const older = digestOf(some.slice(cut))
      expect(joinDigests(newer, older)).toEqual(digestOf(some))
    })
  )
})
