import { useEffect, useState } from 'react'

/** The value, once it has stood still for that long; undefined at first. */
export function useSettled<T>(value: T, delayMs: number) {
  const [settled, setSettled] = useState<T>()
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs)
    return () => clearTimeout(timer)
  }, [value, delayMs])
  return settled
}
