import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import type * as Effect from 'effect/Effect'
import type * as Layer from 'effect/Layer'
import * as ManagedRuntime from 'effect/ManagedRuntime'
import { createContext, type ReactNode, useState } from 'react'
import { useProvided } from '@/contexts/useProvided'
import type { AppServices } from '@/services/app-services'

export type UseCase<A, E = unknown> = Effect.Effect<A, E, AppServices>

/** Runs a use case. It rejects with the use case's own tagged error. */
export type Run = <A>(
  useCase: UseCase<A>,
  options?: { signal?: AbortSignal }
) => Promise<A>

const RunContext = createContext<Run | undefined>(undefined)

export const useRun = () => useProvided(RunContext)

// Nothing here needs a network, and only the app's own writes change the data.
const LOCAL = { networkMode: 'always', retry: false } as const

interface Props {
  layer: Layer.Layer<AppServices>
  children: ReactNode
}

export function ServicesProvider({ layer, children }: Props) {
  const [{ run, client }] = useState(() => {
    const runtime = ManagedRuntime.make(layer)
    const run: Run = (useCase, options) => runtime.runPromise(useCase, options)
    const client = new QueryClient({
      defaultOptions: {
        queries: {
          ...LOCAL,
          staleTime: Number.POSITIVE_INFINITY,
          structuralSharing: false,
        },
        mutations: LOCAL,
      },
    })
    return { run, client }
  })

  return (
    <RunContext value={run}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </RunContext>
  )
}
