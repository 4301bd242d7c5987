import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import {
  doubleTap,
  press,
  pressSystemBack,
  settle,
} from '@test/screens/actions'
import { expectAbsent, expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { latestPickable, pickDate } from '@test/screens/pick-date'
import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

const VEGETATIVE = { vegetative: '2026-03-15' }
const FLOWERING = { ...VEGETATIVE, flowering: '2026-04-05' }
const OFFER = 'Set “Spring tent” to 12/12?'

const openPlant = ({ grow, entries = [], now, ...plant }: any = {}) =>
  openApp({
    diary: aDiary({
      grows: [aGrow(grow)],
      plants: [aPlant({ since: VEGETATIVE, ...plant })],
      entries,
    }),
    url: '/plant/haze',
    now,
  })

describe('Overview', () => {
  test('gives the score with its cause, and leaves old readings out', async () => {
    await openPlant({
      since: FLOWERING,
      entries: [
        anEntry({ at: '2026-04-03T08:00:00.000+02:00', ph: 4 }),
        anEntry({
          at: '2026-04-04T08:00:00.000+02:00',
          type: 'climate',
          tempC: 25,
          rhPct: 50,
          vpdKpa: 1.58,
        }),
      ],
    })
    expectShown(
      'Score 67',
      'VPD too high',
      '1.58 kPa',
      /7 days ago · not in the score/
    )
  })

  test('speaks of no score once a plant is harvested', async () => {
    await openPlant({
      since: { ...FLOWERING, harvested: '2026-04-09' },
      entries: [anEntry({ ph: 6.2 })],
    })
    expectShown('31 days ago')
    expectAbsent(/score/i)
  })

  test('says when a plant is late', async () => {
    await openPlant({ now: '2026-06-15T12:00' })
    expectShown(
      'Score —',
      'Harvest Jun 14 · Overdue 1 day',
      'Earliest harvest if it flowers today: Aug 17'
    )
  })
})

describe('a phase change', () => {
  test.each([
    ['Set to 12/12', '12/12'],
    ['Keep 18/6', '18/6'],
  ])(
    'to flowering moves the harvest, then “%s”',
    async (answer, photoperiod) => {
      const app = await openPlant()
      expectShown(/^Harvest Jun 14/)
      await press('Change phase')
      await pickDate('Date', '2026-04-05')
      await doubleTap('Save')
      expectShown(OFFER)
      await press(answer)

      expectShown(/^Harvest Jun 7/, 'Flowering · week 1, day 6')
      expect(await app.stored()).toMatchObject({
        grows: [{ photoperiod }],
        plants: [{ phaseChanges: aPlant({ since: FLOWERING }).phaseChanges }],
      })
    }
  )

  test.each([
    { type: 'autoflower' },
    { grow: { location: 'outdoor' } },
    { grow: { photoperiod: '12/12' } },
  ])('offers no 12/12 for %j', async (fields) => {
    await openPlant(fields)
    await press('Change phase')
    await press('Save')
    expectShown('Flowering · week 1, day 1')
    expectAbsent(OFFER)
  })

  test('can be dated today in the morning, but not tomorrow', async () => {
    await openPlant({ now: '2026-04-10T07:00' })
    await press('Change phase')
    expect(await latestPickable('Date')).toEqual(
      new Date('2026-04-10T23:59:59.999')
    )
  })

  test('is refused before the previous one', async () => {
    const app = await openPlant()
    await press('Change phase')
    await pickDate('Date', '2026-03-14')
    await press('Save')
    expectShown('This is before the change to Vegetative on Mar 15.')
    expect((await app.stored()).plants[0].phase).toBe('vegetative')
  })

  test('keeps its sheet open when the write fails', async () => {
    const app = await openPlant()
    await press('Change phase')
    app.repository.failNextWrite()
    await press('Save')
    expectShown('Could not save', 'New phase')
  })

  test('is taken back, and the plan returns', async () => {
    await openPlant({ since: FLOWERING })
    for (const name of ['Change phase', 'Back to Vegetative', 'Save'])
      await press(name)
    expectShown('Vegetative · week 4, day 27', /^Harvest Jun 14/)
  })

  test('to harvested closes the run', async () => {
    const app = await openPlant({ since: FLOWERING, now: '2026-08-01T12:00' })
    await press('Change phase')
    await pickDate('Date', '2026-06-07')
    await press('Save')
    expect((await app.stored()).plants).toMatchObject([
      { phase: 'harvested', harvestedAt: '2026-06-07' },
    ])
  })

  test('back from harvested opens the diary again', async () => {
    await openPlant({
      since: { ...FLOWERING, harvested: '2026-06-07' },
      now: '2026-08-01T12:00',
    })
    expectShown('Day 99', 'Harvested Jun 7')
    expectAbsent(/^Score/, /Overdue/)
    expect(screen.queryByLabelText('New entry')).toBeNull()

    await press('Change phase')
    await press('Save')
    expect(screen.getByLabelText('New entry')).toBeOnTheScreen()
  })
})

test('the system’s Back closes only the sheet or question in front', async () => {
  // iOS has no Back button, but VoiceOver has an escape gesture.
  async function back() {
    if (Platform.OS === 'android') return pressSystemBack()
    await fireEvent(screen.getByRole('heading'), 'accessibilityEscape')
    await settle()
  }
  const app = await openPlant()
  await press('Change phase')
  expectAbsent('Day 41')
  await back()
  expectShown('Day 41')

  await press('Change phase')
  await pickDate('Date', '2026-04-05')
  await back()
  expectShown('Discard changes?')
  await back()
  expectShown('Apr 5, 2026')
  await back()
  await press('Discard')
  expectShown('Vegetative · week 4, day 27')
  expect(app.pathname()).toBe('/plant/haze')
})
