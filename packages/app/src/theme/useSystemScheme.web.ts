import { useSyncExternalStore } from 'react'

// React Native Web shares one query among all its readers, and a change gets
// lost when one of them renders just then. This listens on a query of its own.
const darkQuery = () => matchMedia('(prefers-color-scheme: dark)')

function subscribe(listener: () => void) {
  const query = darkQuery()
  query.addEventListener('change', listener)
  return () => query.removeEventListener('change', listener)
}

export const useSystemScheme = () =>
  useSyncExternalStore(subscribe, () =>
    darkQuery().matches ? 'dark' : 'light'
  )
