import { ROOT_KEY, seriesFolder } from '@/services/store/format'
import { expect } from '../app'
import { loseStore } from '../storage'
import { storedKeys } from '../stored-files'
import { DIARY } from './diary'

/** Overwrites the stored values under a key, by default with no snapshot left. */
async function damage(page, prefix, { text = '{', keepsSnapshot } = {}) {
  await page.goto('/metadata.json')
  await page.evaluate(
    async ([from, value, isKept]) => {
      const change = (database, name, start, act) =>
        new Promise((resolve) => {
          indexedDB.open(database).onsuccess = ({ target: { result } }) => {
            const transaction = result.transaction(name, 'readwrite')
            const store = transaction.objectStore(name)
            store.getAllKeys(IDBKeyRange.bound(start, `${start}~`)).onsuccess =
              ({ target }) => {
                for (const key of target.result) act(store, key)
              }
            transaction.oncomplete = () => resolve(result.close())
          }
        })
      await change('fanleaf', 'values', from, (store, key) =>
        store.put(value, key)
      )
      if (isKept) return
      await change('fanleaf-files', 'files', 'snapshots/', (store, key) =>
        store.delete(key)
      )
    },
    [prefix, text, keepsSnapshot]
  )
}

export async function recovery({ open, see, press, page }) {
  await open('/repair')
  await see('sound diary', 'recovery.repair.sound')
  await damage(page, seriesFolder('entries', 'haze-1'))
  await page.goto('/plant/haze-1/diary')
  await see('unreadable part', 'shell.unreadablePart.title')
  await press('recovery.repair.title')
  await see('repair', 'recovery.repair.damaged')
  await damage(page, ROOT_KEY)
  await page.goto('/')
  await see('recovery', 'recovery.damaged.title')
  await press('recovery.remains.action')
  await see('recovery dialog', 'recovery.remains.question')
  await press('recovery.confirm')
  await press('recovery.found.notice', { count: 2 })
  await press('recovery.found.all')
  await see('found photos', 'recovery.found.add')
  await press('recovery.found.add')
  await see('choice of a plant', 'common.close')
}

export async function unopened({ open, see, press, dismiss, page }) {
  await open('/')
  await expect.poll(() => storedKeys(page)).toContain('snapshots/a.head.json')
  await damage(page, ROOT_KEY, { keepsSnapshot: true })
  await page.goto('/')
  await see('damaged, with a snapshot', 'recovery.snapshot.action')
  await press('recovery.snapshot.action')
  await see('snapshot dialog', 'recovery.snapshot.message')
  await dismiss()
  await press('recovery.afresh.label')
  await see('dialog to start afresh', 'recovery.afresh.message')

  await damage(page, ROOT_KEY, { keepsSnapshot: true, text: '{"format":99}' })
  await page.goto('/')
  await see('newer format', 'recovery.newerFormat.title')
  await press('common.tryAgain')
  await see('toast of a failure', 'recovery.unchanged')

  await loseStore(page)
  await page.goto('/')
  await see('emptied store', 'recovery.emptied.title')

  await page.addInitScript(() => {
    IDBDatabase.prototype.transaction = () => {
      throw new DOMException('The disk is busy', 'UnknownError')
    }
  })
  await page.reload()
  await see('silent store', 'recovery.unavailable.title')
}

export async function lockAndCrash({ open, see, tab, page }) {
  const settings = { ...DIARY.settings, appLock: true }
  await open('/plant/haze-1', { diary: { ...DIARY, settings } })
  // A browser has no passcode to ask for, so it is locked only while hidden.
  const become = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      })
      document.dispatchEvent(new Event('visibilitychange'))
    }, state)
  await become('hidden')
  await see('lock', 'privacy.lock.locked')
  await become('visible')

  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      value: undefined,
    })
  })
  await tab('plant.tabs.diary')
  await see('crash', 'shell.crash.title')
}
