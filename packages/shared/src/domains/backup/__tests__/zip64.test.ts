import { unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { joinBytes } from '../bytes'
import { listMembers, readMember } from '../read-zip'
import { writeZip } from '../write-zip'

test('more than 65,535 files are written as zip64, and read back', async () => {
  const count = 66_000
  async function* files() {
    for (let index = 0; index < count; index++) {
      yield { path: `${index}`, pieces: [Uint8Array.of(index)] }
    }
  }
  const pieces = []
  for await (const piece of writeZip(files(), new Date())) pieces.push(piece)
  const zip = joinBytes(pieces)
  const source = {
    size: zip.length,
    read: async (offset, length) => zip.subarray(offset, offset + length),
  }

  const members = await listMembers(source, count)
  const last = Uint8Array.of(count - 1)
  expect(members).toHaveLength(count)
  expect(await readMember(source, members.at(-1))).toEqual([last])
  expect(unzipSync(zip)[count - 1]).toEqual(last)
  await expect(listMembers(source, count - 1)).rejects.toMatchObject({
    reason: 'tooManyFiles',
  })
})
