import { aGrow, anEntry, aPlant } from '@test/fixtures/records'
import * as Effect from 'effect/Effect'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import {
  launch,
  photoEntry,
  tentPhone,
} from '@/services/backup/__tests__/phone'
import { replaceWithBackup } from '@/services/backup/replace-with-backup'
import { undoReplace } from '@/services/backup/undo-replace'
import { deleteEntries } from '@/services/entries/delete-entries'
import { revertEntries } from '@/services/entries/revert-entries'
import { saveEntries } from '@/services/entries/save-entries'
import { saveGrow } from '@/services/grows/save-grow'
import { savePlant } from '@/services/plants/save-plant'
import { deleteRecipe } from '@/services/recipes/delete-recipe'
import { keepCopies } from '@/services/recovery/keep-copies'
import { readRemains } from '@/services/recovery/read-remains'
import { removeImport } from '@/services/sensors/remove-import'
import {
  anHour,
  anImport,
  aTodo,
  hour,
} from '@/services/store/__tests__/harness'
import { changeStrainNote } from '@/services/strains/change-strain-note'
import { setFavorite } from '@/services/strains/set-favorite'
import { deleteTodo } from '@/services/todos/delete-todo'
import { everyText, relaunch, stoppedAtEachWrite } from './device'

const updatedAt = hour(0)
const entry = anEntry({ id: 'water', note: 'Clone from Alex' })
const todo = aTodo('stake', 'tent')
const recipe = {
  id: 'mix',
  name: 'Secret mix',
  doses: [{ product: 'Bloom', dosageMlPerL: 2 }],
  updatedAt,
}

beforeEach(() => void vi.setSystemTime(new Date(2026, 5, 1)))
afterEach(() => vi.useRealTimers())

/** Every record is in the store, in both snapshots and in a pending undo. */
async function withEveryCopy() {
  const phone = await tentPhone({
    entries: [entry, photoEntry('a'), photoEntry('b')],
    todos: [todo],
    recipes: [recipe],
    favorites: [{ strainId: 'loved', addedAt: updatedAt, updatedAt }],
    strainNotes: [{ strainId: 's', rating: 4, note: 'Too strong', updatedAt }],
    sensorImports: [anImport('march', 'tent')],
    sensorHours: [anHour('march', 0)],
  })
  await phone.restore(replaceWithBackup, await phone.json())
  await phone.run(keepCopies)
  vi.setSystemTime(new Date(2026, 5, 2))
  return phone
}

const everything = (phone) => everyText(phone) + Object.keys(phone.contents())

test.each([
  ['a deleted entry', deleteEntries([entry]), /Alex/],
  [
    'a deleted photo',
    Effect.flatMap(deleteEntries([photoEntry('a')]), (one) => one.makeFinal),
    /a\.jpg/,
  ],
  ['an edited-out note', saveEntries([{ ...entry, note: undefined }]), /Alex/],
  ['a grow’s old name', saveGrow(aGrow({ name: 'Tent' })), /Spring tent/],
  [
    'the old name of a plant that moved to a new grow',
    Effect.andThen(
      saveGrow(aGrow({ id: 'shed' })),
      savePlant(aPlant({ name: 'Tomato', growId: 'shed' }))
    ),
    /Haze 1/,
  ],
  ['a to-do', deleteTodo(todo), /stake/],
  ['a recipe', deleteRecipe(recipe), /Secret mix/],
  ['a sensor import', removeImport('march'), /march/],
  [
    'a favorite',
    setFavorite({ strainId: 'loved', isFavorite: false }),
    /loved/,
  ],
  [
    'the note beside a rating',
    changeStrainNote({ strainId: 's', note: undefined }),
    /Too strong/,
  ],
  [
    'a cleared strain note',
    changeStrainNote({ strainId: 's', note: undefined, rating: undefined }),
    /Too strong/,
  ],
])(
  '%s leaves every copy, and no undo brings it back',
  async (_, change, trace) => {
    const phone = await withEveryCopy()
    expect(everything(phone)).toMatch(trace)
    await phone.run(change)
    const changed = await phone.diary()
    const undoneAtOnce = relaunch(phone)
    await phone.run(keepCopies)

    expect(everything(phone)).not.toMatch(trace)
    for (const one of [phone, undoneAtOnce]) {
      await one.run(undoReplace)
      expect(await one.diary()).toEqual(changed)
    }
  }
)

test('copies that were stopped at any write catch up at the next launch', async () => {
  const phone = await withEveryCopy()
  await phone.run(deleteEntries([entry]))
  const changed = await phone.diary()
  await stoppedAtEachWrite(phone, keepCopies, async (stopped) => {
    const next = relaunch(stopped)
    await next.run(keepCopies)
    expect(everything(next)).not.toMatch(/Alex/)
    await next.run(undoReplace)
    expect(await next.diary()).toEqual(changed)
  })
})

test('a new entry doesn’t rewrite the replaced diary', async () => {
  const phone = await withEveryCopy()
  await phone.run(saveEntries([entry]))
  await phone.run(keepCopies)
  const path = `undo/${phone.store.namesIn('undo')[0]}`
  const before = phone.contents()[path]
  vi.setSystemTime(new Date(2026, 5, 3))
  await phone.run(saveEntries([anEntry({ at: new Date().toISOString() })]))
  await phone.run(keepCopies)
  expect(phone.contents()[path]).toBe(before)
})

test('an entry whose edit was undone can still be recovered', async () => {
  const phone = await withEveryCopy()
  const after = await phone.run(saveEntries([{ ...entry, amountMl: 1 }]))
  await phone.run(revertEntries({ before: [entry], after }))
  const emptied = launch(new Map(), phone.contents())
  expect((await emptied.run(readRemains('Lost'))).entries).toContainEqual(entry)
})
