import { useEffect, useRef } from 'react'

/** Lets work that outlasts a component ask whether anyone still waits for it. */
export function useIsGone() {
  const isGone = useRef(false)
  useEffect(() => {
    isGone.current = false
    return () => {
      isGone.current = true
    }
  }, [])
  return () => isGone.current
}
