import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { isRunning, phaseOn } from '@fanleaf/shared/plant/history'
import { HumidityWindow } from '@/components/reading/HumidityWindow'
import { useToday } from '@/contexts/TodayContext'

/** Appears while a running plant's recent VPD is off. */
export function VpdArithmetic({ report }: { report: PlantReport }) {
  const today = useToday()
  const [temp, rh, vpd] = ['temp', 'rh', 'vpd'].map((name) =>
    report.gauges.find(({ metric }) => metric === name)
  )
  if (!isRunning(report.plant) || !temp?.reading || !rh) return null
  if (!vpd?.reading?.isRecent || vpd.reading.verdict === 'inRange') return null

  return (
    <HumidityWindow
      air={{ tempC: temp.reading.value, leafOffsetC: vpd.reading.leafOffsetC }}
      phase={phaseOn(report.plant, today)}
      targets={{ rh: rh.range, vpd: vpd.range }}
    />
  )
}
