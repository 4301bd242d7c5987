import { harvestStageOf } from '@fanleaf/shared/harvest/record'
import type { FinishedGrow } from '@fanleaf/shared/run/finished'
import { router } from 'expo-router'
import { memo } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Pill } from '@/components/ui/Pill'
import { Row } from '@/components/ui/Rows'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { stageText } from '@/i18n/usePlantWords'
import { useRunFigures } from '@/i18n/useRunFigures'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

export const FinishedCard = memo(function FinishedCard({
  grow,
  lastDay,
}: FinishedGrow) {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  const plants = useOutline().plants.filter(({ growId }) => growId === grow.id)
  const dry = useRunFigures().weightOf(plants, 'dryG')
  const stages = plants
    .flatMap((plant) => harvestStageOf(plant, today) ?? [])
    .map((stage) => stageText(t, stage))

  return (
    <Card className="gap-2">
      <Row
        icon="inventory-2"
        label={grow.name}
        detail={dotted(
          t(`terms.location.${grow.location}`),
          t(`terms.medium.${grow.medium}`),
          t('terms.plants', { count: plants.length })
        )}
        onPress={() => router.navigate(`/grow/${grow.id}`)}
      />
      <View className="flex-row flex-wrap gap-2">
        {dry.text && (
          <Pill
            look="accent"
            text={dotted(
              t('run.finished.dry', { weight: dry.text }),
              dry.detail
            )}
          />
        )}
        {[...new Set(stages)].map((stage) => (
          <Pill key={stage} text={stage} />
        ))}
        <Pill text={t('run.finished.on', { date: format.day(lastDay) })} />
      </View>
    </Card>
  )
})
