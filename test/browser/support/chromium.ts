import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : NAMES.flatMap((name) =>
        process.env.PATH.split(delimiter).map((folder) => join(folder, name))
      )
  const found = candidates.find(existsSync)
  if (found) return found
  throw new Error(
    'No Chromium was found. Put chromium on PATH, or set CHROMIUM_PATH to a Chromium or Chrome executable.'
  )
}

export const launchOptions = () => ({ executablePath: findChromium() })

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
}
