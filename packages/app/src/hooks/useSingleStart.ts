import { useRef } from 'react'

interface Command {
  mutate: (input: undefined, options: { onSettled: () => void }) => void
}

/** Returns what starts a command, unless it is running. */
export function useSingleStart({ mutate }: Command) {
  // A ref, because a double tap lands before the next render.
  const isBusy = useRef(false)
  return () => {
    if (isBusy.current) return
    isBusy.current = true
    mutate(undefined, {
      onSettled: () => {
        isBusy.current = false
      },
    })
  }
}
