import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { router } from 'expo-router'
import { View } from 'react-native'
import { PlantPicture } from '@/components/plant/PlantPicture'
import { PlantProgress } from '@/components/plant/PlantProgress'
import { ScoreBadge } from '@/components/plant/ScoreBadge'
import { TouchableCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { usePlantWords } from '@/i18n/usePlantWords'
import { useTranslation } from '@/i18n/useTranslation'
import { useWateredText } from '@/i18n/useWateredText'
import { dotted, spoken } from '@/utils/join'

export function PlantCard({ report }: { report: PlantReport }) {
  const { t } = useTranslation()
  const { plant } = report
  const words = usePlantWords(report)
  const harvest = dotted(words.harvest, words.overdue)
  const watered = useWateredText()(report)

  return (
    <TouchableCard
      label={spoken(
        plant.name,
        plant.strainName,
        words.phase,
        words.day,
        harvest,
        report.score && words.score,
        words.causes
      )}
      accessibilityHint={watered}
      className="gap-2.5"
      onPress={() => router.navigate(`/plant/${plant.id}`)}
    >
      <View className="flex-row flex-wrap items-center gap-[12px]">
        <PlantPicture photo={report.digest.lastPhoto} />
        <View className="max-w-full grow basis-24">
          <Text variant="title">{plant.name}</Text>
          <Text variant="small" tone="muted">
            {plant.strainName ?? t(`terms.plantType.${plant.type}`)}
          </Text>
        </View>
        <ScoreBadge report={report} size="large" />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Pill text={words.phase} />
        <Text variant="strong" className="grow">
          {words.day}
        </Text>
        <Text variant="small" tone={words.overdue ? 'amber' : 'muted'}>
          {harvest}
        </Text>
      </View>
      <PlantProgress report={report} />
      {words.causes ? (
        <Text variant="small" tone="muted">
          {words.causes}
        </Text>
      ) : null}
      {watered && (
        <View className="flex-row items-center gap-1">
          <Icon name="water-drop" size={16} />
          <Text variant="small" tone="muted" className="flex-1">
            {watered}
          </Text>
        </View>
      )}
    </TouchableCard>
  )
}
