import type { Grow } from '@fanleaf/shared/grow/schema'
import { Button } from '@/components/ui/Button'
import { Aside, Notice } from '@/components/ui/Notice'
import { useSensorImports } from '@/hooks/useSensorImports'
import { useTranslation } from '@/i18n/useTranslation'
import { SensorGroup } from '@/screens/sensor-import/components/SensorGroup'
import { Step } from '@/screens/sensor-import/components/Step'

export function StartStep({
  grow,
  onPick,
}: {
  grow: Grow
  onPick: () => void
}) {
  const { t } = useTranslation()
  const { imports, sensors } = useSensorImports(grow.id)
  return (
    <Step
      subtitle={grow.name}
      footer={
        <Button
          icon="upload-file"
          label={t('sensor.choose')}
          onPress={onPick}
        />
      }
    >
      {sensors.map((sensor) => (
        <SensorGroup
          key={sensor.name}
          growId={grow.id}
          sensor={sensor}
          imports={imports.filter((source) => source.sensor === sensor.name)}
        />
      ))}
      {sensors.length > 0 ? (
        <Aside text={t('sensor.overlap')} />
      ) : (
        <Notice
          icon="sensors"
          title={t('sensor.intro.title')}
          message={t('sensor.intro.message')}
        />
      )}
    </Step>
  )
}
