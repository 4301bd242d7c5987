import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { createContext } from 'react'
import { useProvided } from '@/contexts/useProvided'

export const PlantContext = createContext<PlantReport | undefined>(undefined)

/** The plant whose tabs are open. */
export const useOpenPlant = () => useProvided(PlantContext)
