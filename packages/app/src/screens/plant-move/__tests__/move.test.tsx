import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { entryOn } from '@test/fixtures/runs'
import { press } from '@test/screens/actions'
import { expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { pickDate } from '@test/screens/pick-date'
import { screen } from '@testing-library/react-native'

async function moveHaze() {
  const app = await openApp({
    diary: aDiary({
      grows: [
        aGrow({ medium: 'coco' }),
        aGrow({ id: 'bloom', name: 'Flower tent' }),
      ],
      plants: [aPlant()],
      entries: [entryOn('04-01', 'watering', { amountMl: 500, ph: 5.7 })],
    }),
  })
  await press(/^Haze 1/)
  await press('More options')
  await press('Move to another grow')
  await pickDate('Date', '2026-04-05')
  await press('Save')
  return app
}

test('a moved plant keeps its history when its old grow is deleted', async () => {
  await moveHaze()
  await press('Back')
  await press('Spring tent')
  await press('More options')
  await press('Delete grow')
  expectShown(/1 plant that moved to another grow keeps its diary/)
  await press('Delete')

  await press(/^Haze 1/)
  expectShown('Spring tent')
  expectShown('Coco · moved on Apr 5')
  await press('Diary')
  expect(screen.getAllByLabelText(/pH 5\.7.*In range/)).not.toHaveLength(0)
})

test('a move can be taken back', async () => {
  const app = await moveHaze()
  await press('Take back the last move')
  await press('Take back')
  expect((await app.stored()).plants).toEqual([
    aPlant({ updatedAt: expect.any(String) }),
  ])
})

test('what a moved plant got with its old neighbours stays one card', async () => {
  const move = {
    date: '2026-04-05',
    fromGrowId: 'tent',
    fromGrowName: 'Spring tent',
    fromMedium: 'coco',
  }
  const watering = (id) =>
    entryOn('04-01', 'watering', { id, plantId: id, amountMl: 500 })
  await openApp({
    url: '/grow/tent/readings',
    diary: aDiary({
      grows: [aGrow({ medium: 'coco' }), aGrow({ id: 'bloom' })],
      plants: [
        aPlant({ id: 'moved', growId: 'bloom', moves: [move] }),
        aPlant({ id: 'stayed' }),
      ],
      entries: [watering('moved'), watering('stayed')],
    }),
  })
  expect(screen.getAllByRole('button', { name: /^Watering/ })).toHaveLength(1)
})
