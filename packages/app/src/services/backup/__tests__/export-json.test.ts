import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { memoryFileExchange } from '@test/stand-ins/memory-files'
import * as Effect from 'effect/Effect'
import { expect, test } from 'vitest'
import { sendAsJson } from '@/services/backup/export-json'

test('the JSON export holds the whole diary under a version', async () => {
  const entries = Array.from({ length: 600 }, () => anEntry({ note: 'Grün' }))
  const diary = aDiary({ grows: [aGrow()], plants: [aPlant()], entries })
  const { layer, sent } = memoryFileExchange()
  await Effect.runPromise(Effect.provide(sendAsJson(diary), layer))

  expect(sent[0].name).toMatch(/^fanleaf-backup-\d{4}-\d\d-\d\d\.json$/)
  expect(JSON.parse(sent[0].text)).toEqual({
    format: 'fanleaf-backup',
    version: 1,
    exportedAt: expect.any(String),
    ...diary,
  })
})
