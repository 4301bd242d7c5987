import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { router } from 'expo-router'
import { PlantFromRoute } from '@/components/layout/FromRoute'
import { FigureCards, FigureRows } from '@/components/run/Figures'
import { IconButton } from '@/components/ui/IconButton'
import { Aside } from '@/components/ui/Notice'
import { Group } from '@/components/ui/Rows'
import { useRunFigures } from '@/i18n/useRunFigures'
import { useTranslation } from '@/i18n/useTranslation'
import { SummaryFrame } from '@/screens/run-summary/components/SummaryFrame'
import { dotted } from '@/utils/join'

export function PlantSummaryScreen() {
  return (
    <PlantFromRoute>{(report) => <PlantSummary {...report} />}</PlantFromRoute>
  )
}

function PlantSummary({ plant, grow }: PlantReport) {
  const { t } = useTranslation()
  const figures = useRunFigures()
  return (
    <SummaryFrame
      plants={[plant]}
      subtitle={dotted(plant.name, grow.name)}
      action={
        <IconButton
          icon="compare-arrows"
          label={t('run.compare.action')}
          onPress={() => router.navigate(`/compare/${plant.id}`)}
        />
      }
    >
      {plant.ended ? (
        <Aside icon="block" text={t('run.noYield')} />
      ) : (
        <>
          {plant.harvestedAt && (
            <FigureCards
              figures={[
                ...figures.yieldOf([plant], grow),
                figures.ratingOf(plant),
              ]}
            />
          )}
          <Group title={t('run.timing')}>
            <FigureRows figures={figures.timingOf(plant)} />
          </Group>
        </>
      )}
    </SummaryFrame>
  )
}
