import { type Context, useContext } from 'react'

/** Reads a context that has no default. */
export function useProvided<T>(context: Context<T | undefined>) {
  const value = useContext(context)
  if (value === undefined) throw new Error('A context provider is missing')
  return value
}
