import { reportOn } from '@fanleaf/shared/diary/plant-report'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { useMemo } from 'react'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'

export function usePlantReports(grow: Grow) {
  const outline = useOutline()
  const today = useToday()
  return useMemo(
    () =>
      outline.plants
        .filter((plant) => plant.growId === grow.id)
        .map((plant) => reportOn(outline, grow, plant, today)),
    [outline, grow, today]
  )
}

export function usePlantReport(plantId: string | undefined) {
  const outline = useOutline()
  const today = useToday()
  return useMemo(() => {
    const plant = outline.plants.find(({ id }) => id === plantId)
    const grow = outline.grows.find(({ id }) => id === plant?.growId)
    return plant && grow && reportOn(outline, grow, plant, today)
  }, [outline, plantId, today])
}
