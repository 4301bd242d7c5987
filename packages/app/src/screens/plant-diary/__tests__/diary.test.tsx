import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { control, doubleTap, press, type } from '@test/screens/actions'
import { expectAbsent, expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { pickDate } from '@test/screens/pick-date'
import { screen } from '@testing-library/react-native'

const since = { vegetative: '2026-03-15', flowering: '2026-04-05' }
const on = (day, fields) =>
  anEntry({ at: `2026-${day}T08:00:00.000+01:00`, ...fields })

const watering = on('03-10', { amountMl: 1250, ec: 1.4 })
const entries = [
  watering,
  on('03-20', { type: 'feeding', product: 'Grow', dosageMlPerL: 2, ec: 1.4 }),
  on('03-25', { type: 'climate', tempC: 25, rhPct: 50, vpdKpa: 1.58 }),
  on('03-30', { type: 'light', ppfd: 600, lightHours: 18, dli: 38.9 }),
  on('04-02', { type: 'care', careKind: 'training' }),
]

async function openDiary({ plant = aPlant({ since }), settings = {} } = {}) {
  const diary = aDiary({ settings, grows: [aGrow()], plants: [plant], entries })
  return openApp({ diary, url: '/plant/haze/diary' })
}

const daysListed = () =>
  screen
    .queryAllByRole('heading', { name: /^Day \d+$/ })
    .map(({ children }) => Number(children.join('').slice(4)))

// Once the list recycles its rows, their order in the tree is not the one seen.
const daysLeft = () => daysListed().sort((a, b) => b - a)

describe('a plant’s diary', () => {
  test('is newest first, and filtered by kind', async () => {
    await openDiary()
    expect(daysListed()).toEqual([33, 30, 25, 20, 10])
    const filters = {
      Feeding: [20, 10],
      'Climate & light': [30, 25],
      Care: [33],
      All: [33, 30, 25, 20, 10],
    }
    for (const [filter, days] of Object.entries(filters)) {
      await press(filter)
      expect(daysLeft()).toEqual(days)
    }
  })

  test('judges each entry by the phase on its own date', async () => {
    await openDiary()
    expect(control(/^Watering · /)).toHaveAccessibleName(
      /EC 1.4\smS.cm, Too high/
    )
    expect(control(/^Feeding · /)).toHaveAccessibleName(
      /EC 1.4\smS.cm, In range/
    )
  })

  test('keeps hidden entries when one is edited under a filter', async () => {
    const app = await openDiary()
    await press('Care')
    await press(/^Training, /)
    await press('Repotting')
    await press('Save')

    expectShown('Repotting')
    expect(daysListed()).toEqual([33])
    const stored = (await app.stored()).entries
    expect(stored.slice(0, 4)).toEqual(entries.slice(0, 4))
    expect(stored.slice(4)).toMatchObject([
      { id: entries[4].id, careKind: 'repotting' },
    ])
  })

  test('shows a new entry that its filter and search would hide', async () => {
    await openDiary()
    await press('Care')
    await type('Search notes and products', 'nothing like it')
    await press('New entry')
    await type('Amount per plant', '750')
    await press('Save')
    expectShown('Watering · 750 ml')
    expect(control('All')).toBeChecked()
  })

  test('keeps its filter when a deletion is undone', async () => {
    await openDiary()
    await press('Care')
    await press(/^Training, /)
    await press('Delete entry')
    await press('Delete')
    await press('Undo')
    expect(daysListed()).toEqual([33])
  })

  test('keeps values exact when saved in other units', async () => {
    const app = await openDiary({
      settings: { volumeUnit: 'gal', ecUnit: 'ppm700' },
    })
    await press(/^Watering · 0.33\sgal/)
    expect(screen.getByLabelText('EC')).toHaveDisplayValue('980')
    await press('Save')
    expect((await app.stored()).entries[0]).toEqual({
      ...watering,
      updatedAt: expect.stringMatching(/^2026-04-10/),
    })
  })

  test('loses an entry after a question, and stays open', async () => {
    const app = await openDiary()
    await press(/^Training, /)
    await press('Delete entry')
    expectShown('Delete this entry?')
    await doubleTap('Delete')

    expect(daysLeft()).toEqual([30, 25, 20, 10])
    expect((await app.stored()).entries).toEqual(entries.slice(0, 4))
  })

  test('is read-only after the harvest, also by link', async () => {
    const plant = aPlant({ since: { ...since, harvested: '2026-04-09' } })
    const app = await openDiary({ plant })
    expectShown(/its diary is read-only/, 'Training')
    expect(
      screen.queryByRole('button', { name: /New entry|Training/ })
    ).toBeNull()

    const diary = await app.stored()
    await app.close()
    await openApp({ diary, url: `/entry/haze/${watering.id}` })
    expectShown(/its diary is read-only/)
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull()
  })
})

describe('a grow’s readings log', () => {
  const plants = [
    aPlant({ id: 'a', name: 'Anna' }),
    aPlant({ id: 'b', name: 'Bea', since }),
    aPlant({ id: 'c', name: 'Cleo', germinationDate: '2026-04-08' }),
    aPlant({
      id: 'd',
      name: 'Dora',
      since: { ...since, harvested: '2026-04-09' },
    }),
  ]

  async function startWatering() {
    const app = await openApp({
      diary: aDiary({ grows: [aGrow()], plants }),
      url: '/grow/tent',
    })
    for (const name of ['Readings log', 'New entry', 'Watering'])
      await press(name)
    await type('Amount per plant', '500')
    return async () =>
      (await app.stored()).entries.map(
        (entry) => `${entry.plantId} ${entry.amountMl}`
      )
  }

  test('writes an independent entry for each running plant', async () => {
    const amounts = await startWatering()
    expectAbsent('Dora')
    await type('EC', '1.4')
    expectShown(/^Too high · 0.4/, 'Anna, Cleo', /^In range · 1.2/)
    await press('Save')
    expect(await amounts()).toEqual(['a 500', 'b 500', 'c 500'])

    await press(/Anna, Day 41 · Cleo, Day 3/)
    await press('Cleo')
    await type('Amount per plant', '100')
    await press('Save')
    expectShown('Watering · 100 ml')
    expect(await amounts()).toEqual(['a 500', 'b 500', 'c 100'])
  })

  test('leaves out plants that are unticked or not yet germinated', async () => {
    const amounts = await startWatering()
    await pickDate('Date and time', '2026-04-07T09:00')
    expect(control('Cleo')).toBeDisabled()
    await press('All plants')
    await press('Save')
    expectShown('Choose at least one plant.')

    await press('Bea')
    await press('Save')
    expect(await amounts()).toEqual(['b 500'])
  })
})
