// Runs from the page itself, before any file has arrived.
new Worker('/warm-intl.js')
addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))
