import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { isRunning } from '@fanleaf/shared/plant/history'
import { Redirect } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { PlantFromRoute } from '@/components/layout/FromRoute'

interface Props {
  children: (report: PlantReport) => ReactNode
}

/** Hands over the route's plant as it was on opening, if it was running then. */
export function RunningPlantFromRoute({ children }: Props) {
  return (
    <PlantFromRoute>
      {(report) => (
        <AsOpened key={report.plant.id} report={report}>
          {children}
        </AsOpened>
      )}
    </PlantFromRoute>
  )
}

function AsOpened({ report, children }: Props & { report: PlantReport }) {
  const [opened] = useState(report)
  return isRunning(opened.plant) ? (
    children(opened)
  ) : (
    <Redirect href={`/plant/${opened.plant.id}`} />
  )
}
