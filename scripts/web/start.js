new Worker('/warm-intl.js')
addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))
