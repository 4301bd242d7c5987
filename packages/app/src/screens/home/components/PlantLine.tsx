import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { router } from 'expo-router'
import { View } from 'react-native'
import { PlantProgress } from '@/components/plant/PlantProgress'
import { ScoreBadge } from '@/components/plant/ScoreBadge'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { usePlantWords } from '@/i18n/usePlantWords'
import { dotted, spoken } from '@/utils/join'

export function PlantLine({ report }: { report: PlantReport }) {
  const { plant } = report
  const words = usePlantWords(report)
  return (
    <Touchable
      label={spoken(
        plant.name,
        words.phase,
        words.day,
        report.score && words.score,
        words.causes
      )}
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
      {words.causes ? (
        <Text variant="caption" tone="muted">
          {words.causes}
        </Text>
      ) : null}
    </Touchable>
  )
}
