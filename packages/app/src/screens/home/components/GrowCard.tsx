import { compareDays } from '@fanleaf/shared/calendar/day'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { isRunning } from '@fanleaf/shared/plant/history'
import { router } from 'expo-router'
import { View } from 'react-native'
import { QuickLog } from '@/components/grow/QuickLog'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Rows'
import { Text } from '@/components/ui/Text'
import { usePlantReports } from '@/hooks/usePlantReports'
import { useFormat } from '@/i18n/LocaleContext'
import { countdownText } from '@/i18n/usePlantWords'
import { useTranslation } from '@/i18n/useTranslation'
import { useWateredText } from '@/i18n/useWateredText'
import { PlantLine } from '@/screens/home/components/PlantLine'
import { dotted } from '@/utils/join'

export function GrowCard({ grow }: { grow: Grow }) {
  const { t } = useTranslation()
  const format = useFormat()
  const reports = usePlantReports(grow)
  const running = reports.filter(({ plant }) => isRunning(plant))
  const wateredText = useWateredText()
  const [watered, ...differing] = new Set(running.map(wateredText))
  const isWateredAlike = differing.length === 0
  const [next] = running
    .map(({ outlook }) => outlook)
    .sort((a, b) => compareDays(a.harvestDate, b.harvestDate))

  return (
    <Card className="gap-2">
      <Row
        icon={grow.location === 'indoor' ? 'home' : 'wb-sunny'}
        label={grow.name}
        detail={dotted(
          t(`terms.location.${grow.location}`),
          t(`terms.medium.${grow.medium}`),
          t('terms.plants', { count: reports.length })
        )}
        onPress={() => router.navigate(`/grow/${grow.id}`)}
      />
      <QuickLog grow={grow} />
      {reports.map((report) => (
        <PlantLine
          key={report.plant.id}
          report={report}
          watered={isWateredAlike ? undefined : wateredText(report)}
        />
      ))}
      {next && (
        <View>
          {isWateredAlike && watered && (
            <Text variant="small" tone="muted">
              {watered}
            </Text>
          )}
          <Text variant="small" tone="muted">
            {dotted(
              t('home.nextHarvest', { date: format.day(next.harvestDate) }),
              countdownText(t, next)
            )}
          </Text>
        </View>
      )}
    </Card>
  )
}
