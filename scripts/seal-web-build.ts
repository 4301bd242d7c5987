// Confines the exported web app to its own origin, and lets it open offline.
// The dev server needs eval for hot reloading, so the policy is added here.
import { createHash } from 'node:crypto'
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs'
import { generateSW } from 'workbox-build'
import { PALETTES } from '../packages/app/src/theme/tokens'
import { hastenLaunch } from './hasten-launch'

const FOLDER = 'dist/web'

// A browser hashes the script with the line endings that it parses.
const START = readFileSync('scripts/web/start.js', 'utf8').replaceAll('\r', '')
const START_HASH = createHash('sha256').update(START).digest('base64')

const POLICY = [
  "default-src 'self'",
  `script-src 'self' 'wasm-unsafe-eval' 'sha256-${START_HASH}'`,
  // React Native Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ')

const HEAD = `<head>
    <meta http-equiv="Content-Security-Policy" content="${POLICY}" />
    <script>${START}</script>`

const MANIFEST = {
  name: 'Fanleaf',
  start_url: '/',
  display: 'standalone',
  background_color: PALETTES.light.page,
  // At each launch Chromium decodes the smallest one that it could install.
  icons: [
    { src: '/favicon.png', sizes: '192x192', type: 'image/png' },
    { src: '/icon.png', sizes: '1024x1024', type: 'image/png' },
  ],
}

const page = hastenLaunch(FOLDER)
  .replace('<head>', HEAD)
  // Keeps Save above a phone browser's keyboard.
  .replace('shrink-to-fit=no', 'interactive-widget=resizes-content')

writeFileSync(`${FOLDER}/index.html`, page)
writeFileSync(`${FOLDER}/manifest.json`, JSON.stringify(MANIFEST))
copyFileSync('scripts/web/warm-intl.js', `${FOLDER}/warm-intl.js`)
for (const { src } of MANIFEST.icons)
  copyFileSync(`packages/app/assets/icons${src}`, FOLDER + src)

generateSW({
  globDirectory: FOLDER,
  globPatterns: ['**/*'],
  // Fonts are exported under node_modules, which Workbox skips by default.
  globIgnores: [],
  swDest: `${FOLDER}/sw.js`,
  navigateFallback: '/index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
}).then(({ count, warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
  console.log(`${count} files are kept for offline use`)
})
