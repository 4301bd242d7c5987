// Runs from the page itself, before any file has arrived.
new Worker('/warm-intl.js')

function addManifest() {
  const link = document.createElement('link')
  document.head.append(
    Object.assign(link, { rel: 'manifest', href: '/manifest.json' })
  )
}

addEventListener('load', () => {
  navigator.serviceWorker?.register('/sw.js')
  // Chromium decodes the manifest's icon at once, so the first screen goes first.
  setTimeout(addManifest, 2000)
})
