import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import {
  control,
  doubleTap,
  press,
  setAppState,
  type,
  wait,
} from '@test/screens/actions'
import { expectAbsent, expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { latestPickable, pickDate } from '@test/screens/pick-date'
import { screen } from '@testing-library/react-native'
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller'

const VEGETATIVE = { vegetative: '2026-03-15' }
const FLOWERING = { ...VEGETATIVE, flowering: '2026-04-05' }

async function startEntry(
  kind,
  { since = FLOWERING, grow, settings }: any = {}
) {
  const diary = aDiary({
    settings,
    grows: [aGrow(grow)],
    plants: [aPlant({ since })],
  })
  const app = await openApp({ diary, url: '/plant/haze' })
  await press('New entry')
  await press(kind)
  return { ...app, entries: async () => (await app.stored()).entries }
}

test('a watering is saved once by a double tap, and the diary opens', async () => {
  const app = await startEntry('Watering')
  await type('Amount per plant', '500')
  await type('pH', '6,2')
  await doubleTap('Save')

  expectShown('Entry saved', 'Day 41', 'Watering · 500 ml', 'pH 6.2')
  const entries = await app.entries()
  expect(entries).toMatchObject([{ plantId: 'haze', amountMl: 500, ph: 6.2 }])
  expect(entries[0]).not.toHaveProperty('ec')
})

test('a form left open overnight takes the time at which it is filled in', async () => {
  const app = await startEntry('Watering')
  jest.setSystemTime(new Date('2026-04-11T08:00'))
  await setAppState('active')
  await wait(60_000)
  await type('Amount per plant', '500')
  jest.setSystemTime(new Date('2026-04-12T08:00'))
  await setAppState('active')
  await press('Save')

  const [{ at }] = await app.entries()
  expect(at).toMatch(/^2026-04-11T08:01/)
})

test('time passing is no change to ask about on leaving', async () => {
  const app = await startEntry('Watering')
  await wait(60_000)
  await press('Close')
  expect(app.pathname()).toBe('/plant/haze')
})

test('a feeding needs product and dosage, and survives a failed write', async () => {
  const app = await startEntry('Feeding')
  await press('Save')
  expect(screen.getAllByText('Fill this in.')).toHaveLength(2)

  await type('Product', 'Bloom')
  await type('Dosage', '2.5')
  app.repository.failNextWrite()
  await press('Save')
  expectShown('Could not save')
  expect(await app.entries()).toEqual([])

  await press('Save')
  expectShown('Feeding · Bloom, 2.5 ml/L')
})

test('care takes what was done and a note', async () => {
  const app = await startEntry('Care')
  await press('Training')
  await type('Note', 'Tied down')
  await press('Save')
  expect(await app.entries()).toMatchObject([
    { careKind: 'training', note: 'Tied down' },
  ])
})

describe('while typing', () => {
  test('VPD and its light follow, by the phase on the entry’s date', async () => {
    const app = await startEntry('Climate')
    await type('Temperature', '25')
    await type('Humidity', '50')
    expectShown('1.58 kPa', /^Too high · 1\.0+–1\.50?/)
    await pickDate('Date and time', '2026-04-04T23:30')
    expectShown(/^Too high · 0\.80?–1\.20?/)

    await press('Save')
    expect(await app.entries()).toMatchObject([
      { vpdKpa: 1.58, at: expect.stringMatching(/^2026-04-04T23:30/) },
    ])
  })

  test('DLI follows, from the grow’s light hours', async () => {
    await startEntry('Light', { since: VEGETATIVE })
    await type('PPFD', '600')
    expectShown('38.9 mol/m²/d', /^In range · 20/)
  })

  test.each([
    ['soil', { 5.2: /^Too low/, 5.9: /^A little low/, 6: /^In range/ }],
    ['coco', { 5.2: /^Too low/, 5.6: /^In range/, 6.6: /^A little high/ }],
  ])('pH is judged for %s', async (medium, lights) => {
    await startEntry('Watering', { since: {}, grow: { medium } })
    for (const [ph, light] of Object.entries(lights)) {
      await type('pH', ph)
      expectShown(light)
    }
  })

  test('a value out of bounds is marked after a pause, and blocks Save', async () => {
    const app = await startEntry('Climate')
    await type('Temperature', '25')
    await type('Humidity', '120')
    expectAbsent(/^Must be between/)
    await wait(1000)
    expectShown('Must be between 0 and 100 %.')
    await press('Save')
    expect(await app.entries()).toEqual([])
  })

  test('°F is bounded in °F and stored in °C', async () => {
    const app = await startEntry('Climate', { settings: { tempUnit: 'F' } })
    await type('Temperature', '130')
    await type('Humidity', '50')
    await press('Save')
    expectShown('Must be between 14 and 122 °F.')
    await type('Temperature', '77')
    await press('Save')
    expect(await app.entries()).toMatchObject([{ tempC: 25, vpdKpa: 1.58 }])
  })

  test('Next and Done stand in for the number pad’s Return key', async () => {
    await startEntry('Climate')
    expect(screen.queryByLabelText('Next field')).toBeNull()
    const keyboardIsUp = (select) => select({ isVisible: true })
    await useKeyboardState.withImplementation(keyboardIsUp, async () => {
      await type('Temperature', '25')
      await press('Next field')
      await press('Done')
    })
    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next')
    expect(KeyboardController.dismiss).toHaveBeenCalled()
  })

  test('frost needs no minus key', async () => {
    await startEntry('Climate')
    await type('Temperature', '2')
    await press('Plus or minus')
    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('-2')
  })
})

describe('the date', () => {
  test.each([
    ['2026-02-28T12:00', 'This is before germination on Mar 1.'],
    ['2026-04-10T18:00', 'This can’t be in the future.'],
  ])('%s is refused', async (when, message) => {
    const app = await startEntry('Care')
    await pickDate('Date and time', when)
    await press('Save')
    expectShown(message)
    expect(await app.entries()).toEqual([])
  })

  test('picker ends today, and changes nothing unless answered', async () => {
    await startEntry('Care')
    const latest = await latestPickable('Date and time')
    expect(latest.toDateString()).toBe('Fri Apr 10 2026')
    expect(control('Date and time')).toHaveAccessibilityValue({
      text: 'Today, 12:00',
    })

    await press('Close')
    expectShown('Change phase')
  })
})
