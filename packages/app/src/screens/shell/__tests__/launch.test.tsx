import { EMPTY_DIARY } from '@fanleaf/shared/diary/schema'
import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import {
  control,
  press,
  pressSystemBack,
  setAppState,
  settle,
  type,
  wait,
} from '@test/screens/actions'
import { expectAbsent, expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { memoryKeyValue } from '@test/stand-ins/memory-key-value'
import { memoryRepository } from '@test/stand-ins/memory-repository'
import { repositoryOf } from '@test/stand-ins/stored-diary'
import { act, screen } from '@testing-library/react-native'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { router } from 'expo-router'
import { DiaryRepository } from '@/services/diary/repository'
import { KeyValueRepository } from '@/services/store/key-value-repository'

const records = { grows: [aGrow()], plants: [aPlant()] }

async function follow(link) {
  await act(() => router.navigate(link))
  await settle()
}

describe('the age gate', () => {
  test('lets an adult through, with the units of their region', async () => {
    const app = await openApp({ diary: EMPTY_DIARY })
    expectShown('For adults growing legally at home', 'For orientation only')
    await press('I am 18 or older')
    expectShown('Create your first grow')
    expect((await app.stored()).settings).toMatchObject({
      ageConfirmedAt: expect.stringMatching(/^2026-04-10T12:00/),
      tempUnit: 'F',
    })

    await pressSystemBack()
    await follow('/welcome')
    expectAbsent('I am 18 or older')
  })

  test('blocks after a decline, and stores nothing', async () => {
    const app = await openApp({ diary: EMPTY_DIARY })
    await press('I am under 18')
    await pressSystemBack()
    expectShown('Fanleaf is for adults only')
    await follow('/settings')
    expectShown('Fanleaf is for adults only')
    expect(screen.queryAllByRole('button')).toHaveLength(0)
    expect(await app.stored()).toEqual(EMPTY_DIARY)
  })

  test.each(['/settings', '/grow/tent', '/plant/haze/diary', '/nowhere'])(
    'stands before the link %s',
    async (url) => {
      await openApp({ diary: { ...EMPTY_DIARY, ...records }, url })
      expectShown('I am 18 or older')
      expect(
        screen.queryAllByText(/Spring tent|Haze 1|Theme|Nothing here/, {
          includeHiddenElements: true,
        })
      ).toHaveLength(0)
    }
  )

  test('stays shut when the answer can’t be saved', async () => {
    const app = await openApp({ diary: EMPTY_DIARY })
    app.repository.failNextWrite()
    await press('I am 18 or older')
    expectShown('Could not save', 'I am 18 or older')
  })
})

describe('a link', () => {
  test('opens its screen, and Back leads Home', async () => {
    await openApp({ diary: aDiary(records), url: '/plant/haze/diary' })
    expectShown('No entries yet')
    await press('Back')
    expectShown('Your grows')
  })

  test.each(['/nowhere', '/grow/gone', '/plant/gone', '/entry/haze/gone'])(
    'to %s says that nothing is there',
    async (url) => {
      await openApp({ diary: aDiary(records), url })
      await wait(1000)
      expectShown('Nothing here')
      await press('Go to your grows')
      expectShown('Your grows')
    }
  )
})

describe('the real store', () => {
  const launchOn = (values) =>
    openApp({
      layer: Layer.provide(KeyValueRepository, memoryKeyValue(values).layer),
    })

  async function valuesWithAGrow() {
    const values = new Map()
    const app = await launchOn(values)
    await press('I am 18 or older')
    await press('Create your first grow')
    await type('Name', 'Cellar')
    await press('Save')
    await app.close()
    return values
  }

  test('keeps a grow over a relaunch', async () => {
    await launchOn(await valuesWithAGrow())
    expectShown('Your grows', 'Cellar')
  })

  test('is left untouched when it can’t be read', async () => {
    const values = await valuesWithAGrow()
    for (const [key, text] of values)
      if (text.includes('Cellar')) values.set(key, text.slice(0, 20))
    const damaged = new Map(values)

    await launchOn(values)
    await press('Try again')
    expectShown('Your diary could not be read')
    expectAbsent('Create your first grow', 'I am 18 or older')
    expect(values).toEqual(damaged)
  })
})

test('a screen that crashes offers an export of the diary', async () => {
  const complaint = jest.spyOn(console, 'error').mockImplementation()
  const layer = Layer.succeed(DiaryRepository, {
    ...repositoryOf(memoryRepository(aDiary(records)).layer),
    listEntries: () => Effect.succeed([anEntry({ type: 'unheard of' })]),
  })
  const app = await openApp({ layer, url: '/plant/haze/diary' })
  complaint.mockRestore()
  expectShown('Something went wrong', 'Try again')
  await press('Export backup')
  expect(app.fileExchange.sent[0].text).toContain('"Spring tent"')
})

describe('today', () => {
  const diary = aDiary({
    ...records,
    entries: [anEntry({ at: '2026-04-04T08:00:00.000+02:00', ph: 6.5 })],
  })

  test('moves on at midnight, and takes the score with it', async () => {
    await openApp({ diary, now: '2026-04-10T23:59:30' })
    expect(
      control('Haze 1, Seedling, Day 41, Score 100, green')
    ).toBeOnTheScreen()
    await wait(30_000)
    expect(control('Haze 1, Seedling, Day 42')).toBeOnTheScreen()
    expectShown('Saturday, April 11')
  })

  test('moves on when the app returns after the phone slept', async () => {
    await openApp({ diary })
    await setAppState('background')
    jest.setSystemTime(new Date('2026-04-13T07:00'))
    await setAppState('active')
    expectShown('Seedling · Day 44')
  })
})
