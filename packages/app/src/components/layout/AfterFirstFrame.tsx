import { type ReactNode, useDeferredValue } from 'react'

/** For what the screen around it needn't wait for. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children
}
