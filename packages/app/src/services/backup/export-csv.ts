import type { CsvStyle } from '@fanleaf/shared/backup/csv'
import { dayAt } from '@fanleaf/shared/calendar/day'
import type { Grow } from '@fanleaf/shared/grow/schema'
import type { Plant } from '@fanleaf/shared/plant/schema'
import * as Effect from 'effect/Effect'
import { DiaryRepository } from '@/services/diary/repository'
import { ExportError, FileExchange } from '@/services/files/file-exchange'

function fileNameOf(title: string) {
  const words = title.toLowerCase().match(/[a-z0-9ß-öø-ž]+/g) ?? []
  return `${['fanleaf', ...words].join('-').slice(0, 60)}-${dayAt(new Date())}.csv`
}

/** Sends a plant's entries, or those of a grow's plants, in the units shown. */
export const exportCsv = Effect.fnUntraced(function* (
  subject: Grow | Plant,
  style: CsvStyle
) {
  const repository = yield* DiaryRepository
  const exchange = yield* FileExchange
  const outline = yield* repository.getOutline
  const plants =
    'growId' in subject
      ? [subject]
      : outline.plants.filter(({ growId }) => growId === subject.id)
  const rows = yield* Effect.forEach(plants, (plant) =>
    Effect.map(repository.listEntries(plant.id), (entries) =>
      entries.map((entry) => ({ entry, plant })).reverse()
    )
  )
  const { writeCsv } = yield* Effect.tryPromise({
    try: () => import('@fanleaf/shared/backup/csv'),
    catch: (cause) => new ExportError({ reason: 'failed', cause }),
  })
  yield* exchange.send({
    name: fileNameOf(subject.name),
    mimeType: 'text/csv',
    pieces: writeCsv(rows.flat(), outline.settings, style),
  })
})
