import type { ReactNode } from 'react'

export interface TabsProps {
  /** The routes, the first of which Back leads to. */
  names: readonly string[]
  backBehavior?: 'firstRoute' | 'none'
  bar?: (current: string | undefined) => ReactNode
}
