import { createInstance } from 'i18next'
import * as de from '@/i18n/locales/de'
import * as en from '@/i18n/locales/en'
import { expect, startingWith } from '../app'
import { drawJpeg } from '../pictures'
import { storeJpegs } from '../stored-files'
import { DIARY, NOW, PHOTO_PATHS } from './diary'

/** Waits until nothing on the page has changed for some frames. */
export const settle = (page) =>
  page.evaluate(async () => {
    let calmFrames = 0
    const watcher = new MutationObserver(() => {
      calmFrames = 0
    })
    watcher.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    })
    while (calmFrames++ < 4) await new Promise(requestAnimationFrame)
    watcher.disconnect()
  })

/** The moves of the tour. `onOpen` runs after a launch, `onStop` at each sight. */
export function guideFor({ app, page, language, onOpen, onStop }) {
  const words = createInstance()
  words.init({
    lng: language,
    resources: {
      de: { translation: { ...de } },
      en: { translation: { ...en } },
    },
    interpolation: { escapeValue: false },
  })
  /** Takes the key of one of the app's strings, or a name from the diary. */
  const t = (key, values) => words.t(key, values)
  const dialogs = page.locator('[aria-modal]')
  const front = async () => ((await dialogs.count()) ? dialogs.last() : page)
  const click = async (role, name) => {
    await app
      .find(role, name)
      .and((await front()).locator('[role]'))
      .first()
      .click()
    await settle(page)
  }
  const press = (key, values) => click('button', t(key, values))

  return {
    t,
    page,
    press,
    /** A card's label goes on after its name. */
    card: (key, values) => click('button', startingWith(t(key, values))),
    choose: (key) => click('radio', t(key)),
    tab: (key) => click('tab', t(key)),
    fill: (key, text) => app.field(t(key)).last().fill(text),
    /** A list draws only the rows in view. */
    scrollTo: (name) =>
      expect(async () => {
        await page.mouse.move(160, 500)
        await page.mouse.wheel(0, 400)
        await expect(app.find('button', name).first()).toBeVisible({
          timeout: 200,
        })
      }).toPass({ intervals: [0] }),
    async menu(key) {
      await press('common.moreOptions')
      await press(key)
    },
    async dismiss() {
      const count = await dialogs.count()
      await expect(dialogs.last()).toHaveRole('dialog')
      await page.keyboard.press('Escape')
      await expect(dialogs).toHaveCount(count - 1)
    },
    async leave(key = 'common.back') {
      const from = page.url()
      await press(key)
      await expect(page).not.toHaveURL(from)
      await settle(page)
    },
    async pick(key, name, content) {
      const chooser = page.waitForEvent('filechooser')
      await press(key)
      const mimeType = name.endsWith('.jpg') ? 'image/jpeg' : 'text/plain'
      await (await chooser).setFiles({
        name,
        mimeType,
        buffer: Buffer.from(content),
      })
    },
    async open(url, { diary = DIARY } = {}) {
      if (diary)
        await storeJpegs(page, PHOTO_PATHS, await drawJpeg(page, 90, 120))
      await app.open({ url, now: NOW, diary })
      await page.getByRole('heading').first().waitFor()
      await onOpen?.()
    },
    /** A stop, once this text or label shows. */
    async see(name, key, values) {
      await page
        .getByText(t(key, values))
        .or(page.getByLabel(t(key, values)))
        .and(page.locator(':visible:not([aria-hidden=true] *)'))
        .first()
        .waitFor()
      await settle(page)
      await onStop(name)
    },
  }
}
