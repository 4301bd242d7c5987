import { percentOf } from '@fanleaf/shared/chart/points'
import type { Metric } from '@fanleaf/shared/reading/metrics'
import type { Shares } from '@fanleaf/shared/run/shares'
import { View } from 'react-native'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Group } from '@/components/ui/Rows'
import { Text } from '@/components/ui/Text'
import { NO_VALUE } from '@/i18n/number-formats'
import { useRunFigures } from '@/i18n/useRunFigures'
import { useTranslation } from '@/i18n/useTranslation'
import { spoken } from '@/utils/join'

interface Props {
  title: string
  /** Says what is counted. */
  hint: string
  metrics: readonly Metric[]
  shares: Shares
}

export function ShareGroup({ title, hint, metrics, shares }: Props) {
  const { t } = useTranslation()
  const { shareOf } = useRunFigures()
  return (
    <Group title={title}>
      <Text variant="small" tone="muted">
        {hint}
      </Text>
      {metrics.map((metric) => {
        const tally = shares[metric]?.total
        const { label, text, phases } = shareOf(metric, shares)
        return (
          <View
            key={metric}
            role="group"
            aria-label={spoken(title, label)}
            className="gap-1.5"
          >
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Text tone="secondary" className="grow">
                {label}
              </Text>
              <Text variant="caption" tone="muted">
                {tally && t('run.tally', { ...tally })}
              </Text>
              <Text variant="strong" tone={text ? 'ink' : 'muted'}>
                {text ?? NO_VALUE}
              </Text>
            </View>
            {tally && (
              <>
                <ProgressBar
                  label={label}
                  value={percentOf(tally.inRange, tally.of) / 100}
                />
                <View className="flex-row flex-wrap gap-x-3">
                  {phases.map((phase) => (
                    <Text key={phase} variant="caption" tone="muted">
                      {phase}
                    </Text>
                  ))}
                </View>
              </>
            )}
          </View>
        )
      })}
    </Group>
  )
}
