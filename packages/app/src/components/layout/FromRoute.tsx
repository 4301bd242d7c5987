import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NotFound } from '@/components/layout/NotFound'
import { useOutline } from '@/hooks/useOutline'
import { usePlantReport } from '@/hooks/usePlantReports'

/** Hands over the grow that the route's `growId` names. */
export function GrowFromRoute({
  children,
}: {
  children: (grow: Grow) => ReactNode
}) {
  const { growId } = useLocalSearchParams<{ growId: string }>()
  const grow = useOutline().grows.find(({ id }) => id === growId)
  return grow ? children(grow) : <NotFound />
}

/** Hands over the plant that the route's `plantId` names. */
export function PlantFromRoute({
  children,
}: {
  children: (report: PlantReport) => ReactNode
}) {
  const report = usePlantReport(
    useLocalSearchParams<{ plantId: string }>().plantId
  )
  return report ? children(report) : <NotFound />
}
