import type { Gauge } from '@fanleaf/shared/diary/plant-report'
import { trendOf } from '@fanleaf/shared/reading/trend'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { spoken } from '@/utils/join'

const ICONS = {
  up: 'trending-up',
  down: 'trending-down',
  steady: 'trending-flat',
} as const
const TONES = { toward: 'green', away: 'amber', past: 'amber' } as const

/** "Up from 1.42, away from range", once a metric has two readings. */
export function TrendLine({ metric, range, reading }: Gauge) {
  const { t } = useTranslation()
  const format = useFormat()
  if (!reading?.previous) return null
  const before = reading.previous.value
  const { direction, heading } = trendOf(
    metric,
    [before, reading.value],
    range,
    format.units
  )
  const tone = heading ? TONES[heading] : 'muted'

  return (
    <View className="flex-row gap-1 self-stretch">
      <Icon name={ICONS[direction]} size={16} color={tone} />
      <Text variant="caption" tone={tone} className="flex-1">
        {spoken(
          t(`logging.trend.${direction}`, {
            value: format.value(metric, before),
          }),
          heading && t(`logging.trend.${heading}`)
        )}
      </Text>
    </View>
  )
}
