import type { Grow } from '@fanleaf/shared/grow/schema'
import { router } from 'expo-router'
import { View } from 'react-native'
import { QuickLog } from '@/components/grow/QuickLog'
import { GrowFromRoute } from '@/components/layout/FromRoute'
import { Header } from '@/components/layout/Headers'
import { Footer, Screen, ScreenScroll } from '@/components/layout/Screen'
import { PlantCard } from '@/components/plant/PlantCard'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Group, Row } from '@/components/ui/Rows'
import { useIsNarrow } from '@/components/ui/useIsNarrow'
import { usePlantReports } from '@/hooks/usePlantReports'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { GrowMenu } from '@/screens/grow-detail/components/GrowMenu'
import { GrowTodos } from '@/screens/grow-detail/components/GrowTodos'
import { ImportRow } from '@/screens/grow-detail/components/ImportRow'
import { dotted } from '@/utils/join'

export function GrowDetailScreen() {
  return <GrowFromRoute>{(grow) => <GrowDetail grow={grow} />}</GrowFromRoute>
}

function GrowDetail({ grow }: { grow: Grow }) {
  const { t } = useTranslation()
  // Without icons the two buttons still share a row.
  const isNarrow = useIsNarrow()
  const format = useFormat()
  const reports = usePlantReports(grow)
  const setup = dotted(
    t(`terms.location.${grow.location}`),
    t(`terms.medium.${grow.medium}`),
    t(`terms.photoperiod.${grow.photoperiod}`),
    grow.startDate && t('grow.start', { date: format.day(grow.startDate) })
  )

  return (
    <Screen>
      <Header
        title={grow.name}
        subtitle={setup}
        action={<GrowMenu grow={grow} />}
      />
      <ScreenScroll>
        <QuickLog grow={grow} />
        {reports.length === 0 && (
          <Notice
            icon="eco"
            title={t('grow.empty.title')}
            message={t('grow.empty.message')}
          />
        )}
        {reports.some(({ plant }) => plant.harvestedAt) && (
          <Group>
            <Row
              icon="insights"
              label={t('run.summary')}
              detail={t('run.teaser')}
              onPress={() => router.navigate(`/grow/${grow.id}/summary`)}
            />
          </Group>
        )}
        {reports.map((report) => (
          <PlantCard key={report.plant.id} report={report} />
        ))}
        <GrowTodos growId={grow.id} />
        <ImportRow growId={grow.id} />
      </ScreenScroll>
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant={reports.length > 0 ? 'outlined' : 'filled'}
            icon={isNarrow ? undefined : 'add'}
            label={t('plant.add')}
            className="grow"
            onPress={() => router.navigate(`/grow/${grow.id}/new-plant`)}
          />
          <Button
            variant={reports.length > 0 ? 'filled' : 'outlined'}
            icon={isNarrow ? undefined : 'edit-note'}
            label={t('entry.log.title')}
            className="grow"
            onPress={() => router.navigate(`/grow/${grow.id}/readings`)}
          />
        </View>
      </Footer>
    </Screen>
  )
}
