// Draws the launcher icons, splash marks and favicon from leaf.svg.
// Usage: npx tsx scripts/draw-icons.mts <path to Chromium>
import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { chromium } from '@playwright/test'
import { PALETTES } from '../packages/app/src/theme/tokens'

interface Picture {
  color: string
  /** The leaf's share of the picture's width. */
  scale: number
  ground?: string
  corner?: string
  size?: number
}

const { light, dark } = PALETTES
const FOLDER = new URL('../packages/app/assets/icons/', import.meta.url)
const IOS_SCALE = 0.76
// Android shows only the middle 72 of an adaptive icon's 108 dp.
const ANDROID_SCALE = (IOS_SCALE * 72) / 108

const launcher = { color: dark.accent, ground: light.canopy }
const PICTURES: Record<string, Picture> = {
  icon: { ...launcher, scale: IOS_SCALE },
  'icon-dark': { color: dark.accent, scale: IOS_SCALE },
  'icon-tinted': { color: dark.ink, ground: dark.night, scale: IOS_SCALE },
  'adaptive-foreground': { color: dark.accent, scale: ANDROID_SCALE },
  'adaptive-monochrome': { color: dark.ink, scale: ANDROID_SCALE },
  'splash-light': { color: light['canopy-leaf'], scale: 1 },
  'splash-dark': { color: dark.accent, scale: 1 },
  favicon: { ...launcher, scale: 0.86, corner: '22%', size: 192 },
}

const leaf = await readFile(new URL('leaf.svg', FOLDER), 'utf8')
const browser = await chromium.launch({ executablePath: process.argv[2] })
const page = await browser.newPage()

for (const [name, picture] of Object.entries(PICTURES)) {
  const { color, scale, ground = 'none', corner = '0', size = 1024 } = picture
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; color: ${color};
            background: ${ground}; border-radius: ${corner} }
      svg { width: ${scale * 100}% }
    </style>
    <div>${leaf}</div>`)
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, FOLDER)),
    omitBackground: true,
  })
}

await browser.close()
