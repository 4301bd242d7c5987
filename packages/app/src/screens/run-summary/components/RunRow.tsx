import { countedRecordOf } from '@fanleaf/shared/harvest/record'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { harvestTimingOf } from '@fanleaf/shared/run/timing'
import { router } from 'expo-router'
import { Row } from '@/components/ui/Rows'
import { useFormat } from '@/i18n/LocaleContext'
import { outcomeText } from '@/i18n/usePlantWords'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

/** How a plant's run went, leading to its summary. */
export function RunRow({ plant }: { plant: Plant }) {
  const { t } = useTranslation()
  const format = useFormat()
  const planned = harvestTimingOf(plant)?.planned
  const dryG = countedRecordOf(plant)?.dryG
  return (
    <Row
      icon={plant.ended ? 'block' : 'eco'}
      label={plant.name}
      detail={dotted(
        dryG !== undefined && format.measure('weight', dryG),
        outcomeText(t, format, plant) ?? t(`terms.phase.${plant.phase}`),
        planned && t('run.plannedOn', { date: format.day(planned) })
      )}
      onPress={() => router.push(`/summary/${plant.id}`)}
    />
  )
}
