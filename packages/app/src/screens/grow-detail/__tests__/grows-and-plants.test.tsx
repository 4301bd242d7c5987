import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { doubleTap, press, pressSystemBack, type } from '@test/screens/actions'
import { expectAbsent, expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { pickDate } from '@test/screens/pick-date'
import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

const diary = aDiary({
  grows: [aGrow(), aGrow({ id: 'roof', name: 'Roof', location: 'outdoor' })],
  plants: [
    aPlant({ since: { vegetative: '2026-03-15' } }),
    aPlant({ id: 'kush', growId: 'roof', name: 'Kush', type: 'autoflower' }),
  ],
  entries: [
    anEntry(),
    anEntry({ at: '2026-04-09T08:00:00.000+02:00', ph: 5.2, ec: 1 }),
    anEntry({ id: 'kept', plantId: 'kush', growId: 'roof' }),
  ],
})

const idsOf = (records) => records.map(({ id }) => id)

test('Home shows each plant’s phase, day, progress and score', async () => {
  await openApp({ diary })
  expectShown('Indoor · Soil · 1 plant', 'Next harvest Jun 14 · in 65 days')
  expect(
    screen
      .getAllByRole('progressbar')
      .map(({ props }) => props['aria-valuenow'])
  ).toEqual([39, 55])
  await press('Haze 1, Vegetative, Day 41, Score 50, red, pH too low')
  expectShown('Score 50', 'pH too low')
})

describe('a grow', () => {
  test('is created once, even by a double tap', async () => {
    const app = await openApp()
    await press('Create your first grow')
    await type('Name', ' Cellar ')
    await press('Outdoor')
    expect(screen.getByRole('radio', { name: 'Outdoor natural' })).toBeChecked()
    for (const choice of ['Coco', '20/4', 'Indoor', 'Outdoor'])
      await press(choice)
    await pickDate('Start date', '2026-05-01')
    await doubleTap('Save')

    expectShown('Outdoor · Coco · 20/4 · Start May 1', 'No plants yet')
    expect((await app.stored()).grows).toMatchObject([
      { name: 'Cellar', medium: 'coco', startDate: '2026-05-01' },
    ])
    await press('Back')
    expectShown('Your grows', 'Outdoor · Coco · 0 plants')
  })

  test('needs a name', async () => {
    const app = await openApp({ url: '/grow/new' })
    await type('Name', '  ')
    await press('Save')
    expectShown('Fill this in.', 'Check the marked fields.')
    expect((await app.stored()).grows).toEqual([])
  })

  test('stays as typed when the write fails, and saves on a retry', async () => {
    const app = await openApp({ url: '/grow/new' })
    await type('Name', 'Cellar')
    app.repository.failNextWrite()
    await press('Save')
    expectShown('Could not save')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cellar')
    expect((await app.stored()).grows).toEqual([])

    await press('Save')
    expect((await app.stored()).grows).toMatchObject([{ name: 'Cellar' }])
  })

  test('is edited, and loses a start date that was cleared', async () => {
    const app = await openApp({
      diary: aDiary({ grows: [aGrow({ startDate: '2026-03-01' })] }),
    })
    for (const name of ['Spring tent', 'More options', 'Edit grow'])
      await press(name)
    await type('Name', 'Big tent')
    await press('Clear Start date')
    await press('Save')

    expectShown('Big tent', 'Indoor · Soil · 18/6')
    expect((await app.stored()).grows).toEqual([
      aGrow({
        name: 'Big tent',
        updatedAt: expect.stringMatching(/^2026-04-10/),
      }),
    ])
    await press('Back')
    expectShown('Your grows')
  })

  test('is deleted with all it holds, after a question', async () => {
    const app = await openApp({ diary })
    for (const name of ['Spring tent', 'More options', 'Delete grow'])
      await press(name)
    expectShown('This also deletes 1 plant, 2 entries. It can’t be undone.')
    await press('Cancel')
    expect((await app.stored()).grows).toHaveLength(2)

    for (const name of ['More options', 'Delete grow', 'Delete'])
      await press(name)
    expectShown('Your grows')
    expectAbsent('Spring tent')
    const { grows, plants, entries } = await app.stored()
    expect([grows, plants, entries].map(idsOf)).toEqual([
      ['roof'],
      ['kush'],
      ['kept'],
    ])
  })
})

describe('leaving a form', () => {
  const ways = [['Close', () => press('Close')]]
  if (Platform.OS === 'android') ways.push(['system Back', pressSystemBack])

  test.each(ways)(
    'by %s asks only if something was typed',
    async (_, leave) => {
      const app = await openApp()
      await press('New grow')
      await leave()
      await press('New grow')
      await type('Name', 'Cellar')
      await leave()
      await press('Keep editing')
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cellar')

      await leave()
      await press('Discard')
      expectShown('Your grows')
      expect((await app.stored()).grows).toEqual([])
    }
  )

  test.each([
    ['Delete grow', '/grow/roof/edit', 'Name', 'Your grows'],
    ['Delete plant', '/edit-plant/kush', 'Name', 'No plants yet'],
    ['Delete entry', '/entry/kush/kept', 'Note', 'Your grows'],
  ])(
    'by %s asks nothing about what was typed',
    async (action, url, field, next) => {
      await openApp({ diary, url })
      await type(field, 'Changed')
      await press(action)
      await press('Delete')
      expectShown(next)
    }
  )
})

describe('a plant', () => {
  async function startAdding() {
    const app = await openApp({
      diary: aDiary({ grows: [aGrow()] }),
      url: '/grow/tent',
    })
    await press('Add plant')
    await type('Name', 'Back left')
    await pickDate('Germination date', '2026-03-01')
    return app
  }

  test('shows its harvest date as the form is filled in', async () => {
    const app = await startAdding()
    expectShown('Expected harvest: Jun 14')
    await type('Planned veg days', '35')
    expectShown('Expected harvest: Jun 21')
    await press('Autoflower')
    expectShown('Expected harvest: May 15')
    await press('Save')

    expectShown('Back left', 'Day 41', 'Harvest May 15')
    expect((await app.stored()).plants).toMatchObject([
      { type: 'autoflower', germinationDate: '2026-03-01', autoTotalDays: 75 },
    ])
  })

  test('joins mid-grow with the dates that are known', async () => {
    const app = await startAdding()
    await press('Flowering')
    await pickDate('Flowering since', '2026-04-05')
    await press('Save')

    expectShown('Harvest Jun 7')
    expect((await app.stored()).plants[0].phaseChanges).toEqual([
      { phase: 'vegetative', date: '2026-03-15' },
      { phase: 'flowering', date: '2026-04-05' },
    ])
  })

  test('is edited, but can’t germinate after its first entry', async () => {
    await openApp({ diary, url: '/plant/haze' })
    await press('More options')
    await press('Edit plant')
    await pickDate('Germination date', '2026-03-12')
    await press('Save')
    expectShown('This is after the first entry on Mar 10.')

    await pickDate('Germination date', '2026-03-10')
    await press('Save')
    expectShown('Day 32', /^Harvest Jun 23/)
  })

  test('is deleted with its entries, and its grow opens', async () => {
    const app = await openApp({ diary })
    for (const name of [/^Haze 1, Veg/, 'More options', 'Delete plant'])
      await press(name)
    await doubleTap('Delete')

    expectShown('Spring tent', 'No plants yet')
    const { plants, entries } = await app.stored()
    expect([plants, entries].map(idsOf)).toEqual([['kush'], ['kept']])
    await press('Back')
    expectShown('Your grows')
  })
})
