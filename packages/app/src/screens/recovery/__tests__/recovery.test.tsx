import { press, setAppState, settle, wait } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { memoryKeyValue } from '@test/stand-ins/memory-key-value'
import { act, screen } from '@testing-library/react-native'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { sorted, tentPhone } from '@/services/backup/__tests__/phone'
import { OwnerCheck } from '@/services/lock/owner-check'
import { cutOff, holding } from '@/services/recovery/__tests__/device'
import { keepCopies } from '@/services/recovery/keep-copies'
import { ROOT_KEY } from '@/services/store/format'
import { KeyValueRepository } from '@/services/store/key-value-repository'

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen()

/** A phone that took its snapshot on 5 April. */
async function snapshotted(fields) {
  jest.useFakeTimers({ now: new Date('2026-04-05T09:00') })
  const phone = await tentPhone(fields)
  await phone.run(keepCopies)
  return phone
}

/** Launches the app on the real store, over what that phone holds. */
async function launchOn(phone, { lock = Layer.empty, ...options } = {}) {
  const storage = memoryKeyValue(new Map(phone.storage.values))
  const layer = Layer.provideMerge(KeyValueRepository, [storage.layer, lock])
  return {
    ...(await openApp({ layer, files: phone.contents(), ...options })),
    storage,
  }
}

test('a snapshot follows a change once the app is idle or left', async () => {
  const app = await launchOn(await snapshotted(), { url: '/settings' })
  const themeIn = (slot) => {
    const head = app.fileStore.files.get(`snapshots/${slot}.head.json`)
    return (
      head && JSON.parse(new TextDecoder().decode(head.bytes)).settings.theme
    )
  }
  await press('Dark')
  expect([themeIn('a'), themeIn('b')]).toEqual(['system', 'system'])
  await wait(5000)
  expect([themeIn('a'), themeIn('b')]).toEqual(['dark', 'dark'])
  await press('Light')
  await setAppState('background')
  expect([themeIn('a'), themeIn('b')]).toEqual(['light', 'light'])
  await setAppState('active')
})

test('a value cut in half gives recovery, an export and the diary back', async () => {
  const phone = await snapshotted()
  const diary = await phone.diary()
  cutOff(phone, holding('Spring tent'))
  const app = await launchOn(phone)
  shows('Your diary could not be read')
  shows(/^Snapshot of Apr 5, 2026/)

  await press('Export what is readable')
  expect(JSON.parse(app.fileExchange.sent[0].text).entries).toHaveLength(3)
  await press('Restore the snapshot')
  await press('Restore')
  shows('Spring tent')
  expect(sorted(await app.stored())).toEqual(diary)
})

test('an emptied store gives recovery, which offers the newer photos', async () => {
  const phone = await snapshotted()
  phone.store.put('photos/c.jpg', 'newer')
  phone.store.put('photos/d.jpg', 'blurred')
  phone.storage.values.clear()
  const app = await launchOn(phone)
  shows('Your diary needs restoring')
  await press('Restore the snapshot')
  await press('Restore')

  await press('2 photos have no entry')
  await press(screen.getAllByRole('checkbox')[0])
  await press('Add to a plant')
  await press('Haze 1')
  await press('Choose all')
  await press('Delete')
  await press('Delete')
  shows('No photos left')
  expect((await app.stored()).entries.at(-1)).toMatchObject({
    plantId: 'haze',
    photoUri: 'c.jpg',
  })
  expect(app.fileStore.namesIn('photos')).toEqual(['a.jpg', 'b.jpg', 'c.jpg'])
})

test('recovery stands behind the lock, and a file restored there keeps it on', async () => {
  const phone = await snapshotted({ settings: { appLock: true } })
  const backup = await (await tentPhone()).json()
  phone.storage.values.clear()
  const answers = ['refused', 'owner']
  const lock = Layer.succeed(OwnerCheck, {
    ask: () => Effect.sync(() => answers.shift()),
    hidePreview: () => Effect.void,
  })
  const app = await launchOn(phone, { lock })
  expect(screen.queryByText('Export what is readable')).toBeNull()
  await press('Unlock')

  app.fileExchange.offer('backup.json', backup)
  await press('Restore a backup')
  await press('Replace diary')
  shows('Spring tent')
  expect((await app.stored()).settings.appLock).toBe(true)
})

test('starting afresh leaves nothing, and asks for the age again', async () => {
  const phone = await snapshotted()
  cutOff(phone, () => true)
  const app = await launchOn(phone)
  await press('Start afresh')
  await press('Delete')
  shows('I am 18 or older')
  expect([app.storage.values.size, app.fileStore.files.size]).toEqual([0, 0])
})

test('a newer format asks for an update, and offers no snapshot', async () => {
  const phone = await snapshotted()
  const root = phone.storage.values.get(ROOT_KEY)
  phone.storage.values.set(ROOT_KEY, '{"format":2}')
  const app = await launchOn(phone)
  shows('Update Fanleaf to open your diary')
  expect(screen.queryByText(/Restore/)).toBeNull()

  app.storage.values.set(ROOT_KEY, root)
  await press('Try again')
  shows('Spring tent')
})

test('a damaged plant is repaired from its diary', async () => {
  const phone = await snapshotted()
  cutOff(phone, (key) => key.includes('/entries/haze/'), 0.1)
  await launchOn(phone, { url: '/plant/haze/diary' })
  await press('Check and repair')
  shows('Entries that can be saved: 3 of 3')
  await press('Repair')
  await press('Done')
  shows('Blätter hängen 🌱')
})

test('a tab that lost the diary says so, and takes it back as it is now', async () => {
  const phone = await snapshotted()
  const app = await launchOn(phone)
  await act(() => app.storage.loseToAnotherTab())
  await settle()
  shows('Your diary is open in another tab')

  await phone.repository(({ deleteGrow }) => deleteGrow('tent'))
  for (const [key, text] of phone.storage.values)
    app.storage.values.set(key, text)
  await press('Use it here')
  shows('Create your first grow')
})
