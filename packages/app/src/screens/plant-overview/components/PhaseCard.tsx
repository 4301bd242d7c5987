import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { isRunning } from '@fanleaf/shared/plant/history'
import { useState } from 'react'
import { View } from 'react-native'
import { PlantProgress } from '@/components/plant/PlantProgress'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { usePlantWords } from '@/i18n/usePlantWords'
import { useTranslation } from '@/i18n/useTranslation'
import { PhaseSheet } from '@/screens/plant-overview/components/PhaseSheet'
import { dotted } from '@/utils/join'

export function PhaseCard({ report }: { report: PlantReport }) {
  const { t } = useTranslation()
  const format = useFormat()
  const words = usePlantWords(report)
  const [isChanging, setChanging] = useState(false)
  const { phaseWeek, phaseDay, earliestHarvest } = report.outlook

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow basis-32">
          <Text variant="figure">{words.day}</Text>
          <Text variant="small" tone="muted">
            {dotted(
              words.phase,
              isRunning(report.plant) &&
                t('plant.phaseAge', { week: phaseWeek, day: phaseDay })
            )}
          </Text>
        </View>
        <Button
          isCompact
          variant="outlined"
          label={t('plant.phase.change')}
          onPress={() => setChanging(true)}
        />
      </View>
      <PlantProgress report={report} />
      <Text variant="small" tone={words.overdue ? 'amber' : 'muted'}>
        {dotted(words.harvest, words.countdown)}
      </Text>
      {earliestHarvest && (
        <Text variant="small" tone="secondary">
          {t('plant.earliestHarvest', { date: format.day(earliestHarvest) })}
        </Text>
      )}
      {isChanging && (
        <PhaseSheet report={report} onClose={() => setChanging(false)} />
      )}
    </Card>
  )
}
