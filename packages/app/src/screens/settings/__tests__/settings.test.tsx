import { EMPTY_DIARY } from '@fanleaf/shared/diary/schema'
import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import {
  control,
  doubleTap,
  press,
  pressSystemBack,
  type,
} from '@test/screens/actions'
import { expectAbsent, expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { screen, within } from '@testing-library/react-native'
import { Appearance } from 'react-native'
import { PALETTES } from '@/theme/tokens'

const at = '2026-04-09T08:00:00.000+02:00'
const diary = aDiary({
  grows: [aGrow()],
  plants: [
    aPlant({ since: { vegetative: '2026-03-15', flowering: '2026-04-05' } }),
  ],
  entries: [
    anEntry({ at, ec: 1.4 }),
    anEntry({ at, type: 'climate', tempC: 25, rhPct: 50, vpdKpa: 1.58 }),
  ],
})

async function openSettings(options = {}) {
  const app = await openApp({ diary, ...options })
  await press('Settings')
  return app
}

const chooseTheme = (name) =>
  press(within(screen.getByLabelText('Theme')).getByRole('radio', { name }))

describe('a preference', () => {
  test('of theme recolours the app, and tells the system', async () => {
    const tellSystem = jest.spyOn(Appearance, 'setColorScheme')
    const app = await openSettings()
    const title = () => screen.getByRole('heading', { name: 'Settings' })
    await chooseTheme('Dark')
    expect(title()).toHaveStyle({ color: PALETTES.dark.ink.toLowerCase() })
    expect(tellSystem).toHaveBeenLastCalledWith('dark')
    expect((await app.stored()).settings.theme).toBe('dark')

    await chooseTheme('System')
    expect(title()).toHaveStyle({ color: PALETTES.light.ink.toLowerCase() })
    expect(tellSystem).not.toHaveBeenLastCalledWith(
      expect.stringMatching(/light|dark/)
    )
  })

  test('of units converts every screen and nothing stored', async () => {
    const app = await openSettings()
    for (const name of ['°F', 'Litres', 'ppm 500', 'Grows', /^Haze 1, Flow/])
      await press(name)
    expectShown('77.0 °F', '700 ppm')
    await press('Diary')
    expectShown('77.0 °F', 'EC 700 ppm', 'Watering · 0.5 L')
    expect(await app.stored()).toEqual({
      ...diary,
      settings: expect.anything(),
    })
  })

  test('of language applies at once', async () => {
    await openSettings()
    await press('Deutsch')
    expectShown('Zielbereiche')
  })

  test('stays as it was when the write fails', async () => {
    const app = await openSettings()
    app.repository.failNextWrite()
    await press('°F')
    expectShown('Could not save')
    expect(control('°C')).toBeChecked()
  })
})

describe('target ranges', () => {
  test('change the score, and can be reset', async () => {
    await openSettings()
    await press('Target ranges')
    await press('Flowering')
    await type('VPD max', '1,6')
    await press('Save')
    await press('Grows')
    expect(control(/^Haze 1, Flow/)).toHaveAccessibleName(/Score 100/)

    for (const name of [
      'Settings',
      'Target ranges',
      'Reset to defaults',
      'Save',
      'Grows',
    ])
      await press(name)
    expect(control(/^Haze 1, Flow/)).toHaveAccessibleName(/Score 75/)
  })

  test('show a mistake that was made under another phase', async () => {
    const app = await openApp({ diary, url: '/targets' })
    await type('pH (Coco) min', '6.5')
    await press('Flowering')
    await press('Save')
    expect(control('Seedling')).toBeSelected()
    expectShown('The minimum must be below the maximum.')
    expect((await app.stored()).targets).toEqual(diary.targets)
  })
})

describe('Export backup', () => {
  test('sends the diary as one JSON file, even on a double tap', async () => {
    const app = await openSettings()
    await doubleTap('Export backup')
    expectShown('Backup exported')
    expect(app.fileExchange.sent.map(({ mimeType }) => mimeType)).toEqual([
      'application/json',
    ])
    expect(app.fileExchange.sent[0].text).toContain('"Spring tent"')
  })

  test.each([
    ['failed', 'Could not export'],
    ['cancelled', 'Export cancelled'],
  ])('says so when %s', async (reason, message) => {
    const app = await openSettings()
    app.fileExchange.failNextSend(reason)
    await press('Export backup')
    expectShown(message)
  })
})

test('Delete all data leaves a fresh install', async () => {
  const app = await openSettings({ files: { 'photos/a.jpg': 'leaf' } })
  await press('Delete all data')
  expectShown(/^This removes 1 grow, 1 plant, 2 entries and all settings/)
  await press('Delete')
  await pressSystemBack()
  expect(await app.stored()).toEqual(EMPTY_DIARY)
  expect(app.fileStore.files.size).toBe(0)

  await press('I am 18 or older')
  expectShown('Create your first grow')
  expectAbsent('Spring tent')
})
