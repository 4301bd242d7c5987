import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { router } from 'expo-router'
import { View } from 'react-native'
import { PlantProgress } from '@/components/plant/PlantProgress'
import { ScoreBadge } from '@/components/plant/ScoreBadge'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { usePlantWords } from '@/i18n/usePlantWords'
import { dotted, spoken } from '@/utils/join'

interface Props {
  report: PlantReport
  /** When it last had water, if not on the same day as its neighbours. */
  watered?: string
}

export function PlantLine({ report, watered }: Props) {
  const { plant } = report
  const words = usePlantWords(report)
  const remarks = dotted(watered, words.causes)
  return (
    <Touchable
      label={spoken(
        plant.name,
        words.phase,
        words.day,
        report.score && words.score,
        words.causes
      )}
      showsDetails
      accessibilityHint={watered}
      className="justify-center gap-1"
      onPress={() => router.navigate(`/plant/${plant.id}`)}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="label" className="max-w-full">
              {plant.name}
            </Text>
            <Text variant="caption" tone="muted">
              {dotted(words.phase, words.day)}
            </Text>
          </View>
          <PlantProgress report={report} />
        </View>
        <View className="min-w-[58px] items-end">
          <ScoreBadge report={report} size="small" />
        </View>
      </View>
      {remarks ? (
        <Text variant="caption" tone="muted">
          {remarks}
        </Text>
      ) : null}
    </Touchable>
  )
}
