import { percentOf } from '@fanleaf/shared/chart/points'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { SENSOR_METRICS } from '@fanleaf/shared/sensor/summary'
import { reportOnWeek, type SensorWeek } from '@fanleaf/shared/sensor/weeks'
import { useMemo } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { LabelledValue } from '@/components/ui/LabelledValue'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { useMeansText } from '@/i18n/useMeansText'
import { useTranslation } from '@/i18n/useTranslation'
import { spoken } from '@/utils/join'

interface Props {
  week: SensorWeek
  grow: Grow
  /** The plants' targets don't apply to a sensor that hangs elsewhere. */
  isJudged: boolean
}

export function WeekCard({ week, grow, isJudged }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const meansText = useMeansText()
  const outline = useOutline()
  const { hours, shares, judges, means } = useMemo(
    () => reportOnWeek(week, grow, outline),
    [week, grow, outline]
  )
  const title = `${format.day(week.from)} – ${format.day(week.to)}`
  const judged = SENSOR_METRICS.filter((metric) => shares[metric].hours > 0)
  const names = spoken(...judges.map(({ name }) => name))

  return (
    <Card role="group" aria-label={title} className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" className="max-w-full">
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {t('sensor.hours', { count: hours })}
          </Text>
        </View>
        {isJudged && (
          <Text variant="caption" tone="muted">
            {names
              ? t('sensor.week.judges', { names })
              : t('sensor.week.noPlant')}
          </Text>
        )}
      </View>
      {isJudged &&
        judged.map((metric) => {
          const name = t(`terms.metric.${metric}`)
          const percent = percentOf(
            shares[metric].inRange,
            shares[metric].hours
          )
          return (
            <View key={metric} className="gap-1">
              <LabelledValue
                label={name}
                value={t('sensor.week.percent', { percent })}
              />
              <ProgressBar
                label={t('sensor.week.share', {
                  ...shares[metric],
                  metric: name,
                })}
                value={percent / 100}
              />
            </View>
          )
        })}
      <View className="gap-1">
        {(['all', 'day', 'night'] as const).map(
          (part) =>
            means[part] && (
              <LabelledValue
                key={part}
                label={t(`sensor.week.${part}`)}
                value={meansText(means[part])}
              />
            )
        )}
      </View>
    </Card>
  )
}
