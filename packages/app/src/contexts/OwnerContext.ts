import { createContext } from 'react'
import { useProvided } from '@/contexts/useProvided'
import type { useOwnerPresence } from '@/hooks/useOwnerPresence'

export const OwnerContext = createContext<
  ReturnType<typeof useOwnerPresence>['ask'] | undefined
>(undefined)

/** Asks for the device's biometrics or passcode. */
export const useAskOwner = () => useProvided(OwnerContext)
