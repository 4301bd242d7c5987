// Confines the exported web app to its own origin, and lets it open offline.
// The dev server needs eval for hot reloading, so the policy is added here.
import { copyFileSync, writeFileSync } from 'node:fs'
import { generateSW } from 'workbox-build'
import { PALETTES } from '../packages/app/src/theme/tokens'
import { hastenLaunch } from './hasten-launch'

const FOLDER = 'dist/web'

const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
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
    <link rel="manifest" href="/manifest.json" />
    <script src="/offline.js" defer></script>`

const MANIFEST = {
  name: 'Fanleaf',
  start_url: '/',
  display: 'standalone',
  background_color: PALETTES.light.page,
  icons: [{ src: '/icon.png', sizes: '1024x1024', type: 'image/png' }],
}

const page = hastenLaunch(FOLDER)
  .replace('<head>', HEAD)
  // Keeps Save above a phone browser's keyboard.
  .replace('shrink-to-fit=no', 'interactive-widget=resizes-content')

writeFileSync(`${FOLDER}/index.html`, page)
writeFileSync(`${FOLDER}/manifest.json`, JSON.stringify(MANIFEST))
writeFileSync(
  `${FOLDER}/offline.js`,
  "addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))\n"
)
copyFileSync('packages/app/assets/icons/icon.png', `${FOLDER}/icon.png`)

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
