import { instantOf } from '@fanleaf/shared/calendar/moment'
import { sensorsOf } from '@fanleaf/shared/sensor/draft'
import { useMemo } from 'react'
import { useOutline } from '@/hooks/useOutline'

/** A grow's imports, those that reach furthest first, and their sensors. */
export function useSensorImports(growId: string) {
  const { sensorImports } = useOutline()
  return useMemo(() => {
    const imports = sensorImports
      .filter((source) => source.growId === growId)
      .sort((a, b) => instantOf(b.last) - instantOf(a.last))
    return { imports, sensors: sensorsOf(imports) }
  }, [sensorImports, growId])
}
