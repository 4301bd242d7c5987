// Runs from the page itself, before any file has arrived.
addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))
new Worker('/warm-intl.js')
