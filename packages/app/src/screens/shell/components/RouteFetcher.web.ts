import { ctx as routes } from 'expo-router/_ctx'
import { useEffect } from 'react'

/** Fetches every route's file, so that no tap waits for one or needs the server. */
export function RouteFetcher() {
  useEffect(() => {
    void Promise.allSettled(routes.keys().map((path) => routes(path)))
  }, [])
  return null
}
