import { dayOf } from '@fanleaf/shared/calendar/moment'
import { router } from 'expo-router'
import { Group, Row } from '@/components/ui/Rows'
import { useSensorImports } from '@/hooks/useSensorImports'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'

/** Leads to the sensor import, and says how far the grow's log reaches. */
export function ImportRow({ growId }: { growId: string }) {
  const { t } = useTranslation()
  const format = useFormat()
  const [newest] = useSensorImports(growId).imports
  return (
    <Group>
      <Row
        icon="sensors"
        label={t('sensor.title')}
        detail={
          newest
            ? t('sensor.reaches', {
                name: newest.sensor,
                date: format.day(dayOf(newest.last)),
              })
            : t('sensor.teaser')
        }
        onPress={() => router.navigate(`/grow/${growId}/import`)}
      />
    </Group>
  )
}
