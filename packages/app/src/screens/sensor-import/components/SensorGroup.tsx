import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { Sensor } from '@fanleaf/shared/sensor/draft'
import type { SensorImport } from '@fanleaf/shared/sensor/schema'
import { useState } from 'react'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Fact, Group } from '@/components/ui/Rows'
import { useCommand } from '@/hooks/useCommand'
import { useDeletion } from '@/hooks/useDeletion'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { PlaceField } from '@/screens/sensor-import/components/PlaceField'
import { placeSensor } from '@/services/sensors/place-sensor'
import { removeImport } from '@/services/sensors/remove-import'
import { dotted, spoken } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

const PAGE = 10

interface Props {
  growId: string
  sensor: Sensor
  imports: readonly SensorImport[]
}

/** One sensor of the grow, with the imports that make up its log. */
export function SensorGroup({ growId, sensor, imports }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const [shown, setShown] = useState(PAGE)
  const place = useCommand(placeSensor)
  const askToRemove = useDeletion(removeImport, () =>
    notifyDone(t('sensor.removal.done'))
  )

  return (
    <Group title={sensor.name}>
      {imports
        .slice(0, shown)
        .map(({ id, fileName, first, last, ...source }) => {
          const rows = t('sensor.rows', { count: source.rows })
          const days = new Set([dayOf(first), dayOf(last)])
          const span = [...days].map((day) => format.day(day)).join(' – ')
          return (
            <Fact
              key={id}
              icon="description"
              label={span}
              detail={dotted(rows, fileName)}
              trailing={
                <IconButton
                  isBare
                  icon="delete-outline"
                  label={t('common.remove', { name: spoken(fileName, span) })}
                  onPress={() =>
                    askToRemove(id, {
                      title: t('sensor.removal.title'),
                      message: t('sensor.removal.message', {
                        rows,
                        name: fileName,
                      }),
                    })
                  }
                />
              }
            />
          )
        })}
      {shown < imports.length && (
        <Button
          isCompact
          variant="tinted"
          label={t('sensor.earlier')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      <PlaceField
        isElsewhere={sensor.isElsewhere}
        onChange={(isElsewhere) =>
          place.mutate({ ...sensor, growId, isElsewhere })
        }
      />
    </Group>
  )
}
