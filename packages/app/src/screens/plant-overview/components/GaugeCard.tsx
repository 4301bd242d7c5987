import type { Gauge } from '@fanleaf/shared/diary/plant-report'
import { isRunning } from '@fanleaf/shared/plant/history'
import { LIGHT_OF } from '@fanleaf/shared/reading/verdict'
import { View } from 'react-native'
import { Figure } from '@/components/reading/Figure'
import { LeafOffsetNote } from '@/components/reading/LeafOffsetNote'
import { Card } from '@/components/ui/Card'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { SourceNote } from '@/screens/plant-overview/components/SourceNote'
import { TrendLine } from '@/screens/plant-overview/components/TrendLine'
import { dotted } from '@/utils/join'

export function GaugeCard({
  gauge: { metric, range, reading },
}: {
  gauge: Gauge
}) {
  const { t } = useTranslation()
  const target = useFormat().range(metric, range)
  const isScored = isRunning(useOpenPlant().plant)
  const name = t(`terms.metric.${metric}`)

  return (
    <Card
      role="group"
      aria-label={name}
      className="min-w-[30%] max-w-full grow basis-32 items-start gap-1"
    >
      <View className="flex-row flex-wrap justify-between gap-x-2 self-stretch">
        <Text variant="caption" tone="muted">
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {target}
        </Text>
      </View>
      <Figure quantity={metric} value={reading?.value} />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 self-stretch">
        {reading && (
          <Pill
            look={LIGHT_OF[reading.verdict]}
            text={t(`terms.verdict.${reading.verdict}`)}
          />
        )}
        <Text variant="caption" tone="muted">
          {reading
            ? dotted(
                t('terms.daysAgo', { count: reading.ageDays }),
                isScored && !reading.isRecent && t('plant.score.leftOut')
              )
            : t('plant.noReading')}
        </Text>
      </View>
      {reading && <SourceNote reading={reading} />}
      <LeafOffsetNote offsetC={reading?.leafOffsetC} />
      <TrendLine metric={metric} range={range} reading={reading} />
    </Card>
  )
}
