import type { CurrentReading } from '@fanleaf/shared/diary/plant-report'
import { SENSOR_METRICS } from '@fanleaf/shared/sensor/summary'
import { Text } from '@/components/ui/Text'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useSensorImports } from '@/hooks/useSensorImports'
import { useTranslation } from '@/i18n/useTranslation'

/** In a grow with a sensor, says whether a value is its mean or was typed. */
export function SourceNote({ reading }: { reading: CurrentReading }) {
  const { t } = useTranslation()
  const { imports } = useSensorImports(useOpenPlant().grow.id)
  const { metric, sensor: name } = reading
  if (imports.length === 0 || !SENSOR_METRICS.some((one) => one === metric))
    return null
  return (
    <Text variant="caption" tone="muted" className="max-w-full">
      {name ? t('sensor.source.mean', { name }) : t('sensor.source.typed')}
    </Text>
  )
}
