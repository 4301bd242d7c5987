import { GrowingPhase } from '@fanleaf/shared/plant/schema'
import type { Metric } from '@fanleaf/shared/reading/metrics'
import { percentOf, type Shares } from '@fanleaf/shared/run/shares'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Group } from '@/components/ui/Rows'
import { Text } from '@/components/ui/Text'
import { NO_VALUE } from '@/i18n/number-formats'
import { useRunFigures } from '@/i18n/useRunFigures'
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
        const name = t(`terms.metric.${metric}`)
        const tallies = shares[metric]
        const { text, detail } = shareOf(tallies?.total)
        return (
          <View
            key={metric}
            role="group"
            aria-label={spoken(title, name)}
            className="gap-1.5"
          >
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Text tone="secondary" className="grow">
                {name}
              </Text>
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
              <Text variant="strong" tone={text ? 'ink' : 'muted'}>
                {text ?? NO_VALUE}
              </Text>
            </View>
            {tallies?.total && (
              <>
                <ProgressBar
                  label={name}
                  value={percentOf(tallies.total) / 100}
                />
                <View className="flex-row flex-wrap gap-x-3">
                  {GrowingPhase.literals.map((phase) => (
                    <Text key={phase} variant="caption" tone="muted">
                      {`${t(`terms.phase.${phase}`)} ${shareOf(tallies[phase]).text ?? NO_VALUE}`}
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
