import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import { Metric } from '@fanleaf/shared/reading/metrics'
import type { Run } from '@fanleaf/shared/run/run'
import type { Shares } from '@fanleaf/shared/run/shares'
import { type RunSummary, summaryOf } from '@fanleaf/shared/run/summary'
import { SENSOR_METRICS } from '@fanleaf/shared/sensor/summary'
import { useMemo } from 'react'
import { View } from 'react-native'
import { PlantPicture } from '@/components/plant/PlantPicture'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/i18n/LocaleContext'
import { usePlantWords } from '@/i18n/usePlantWords'
import { type RunFigure, useRunFigures } from '@/i18n/useRunFigures'
import { useTranslation } from '@/i18n/useTranslation'
import { FigurePairs } from '@/screens/run-comparison/components/FigurePairs'
import { dotted } from '@/utils/join'

interface Props {
  reports: readonly PlantReport[]
  runs: readonly Run[]
}

export function Summaries({ reports, runs }: Props) {
  const { t } = useTranslation()
  const { units } = useFormat()
  const figures = useRunFigures()
  const summaries = useMemo(
    () => runs.map((run) => summaryOf([run], units)),
    [runs, units]
  )
  const sensors = new Set(
    summaries.flatMap(({ sensorShares }) => [...sensorShares.keys()])
  )

  const each = (figuresOf: (side: PlantReport & RunSummary) => RunFigure[]) =>
    reports.map((report, side) => {
      const { id, name } = report.plant
      const summary = summaries[side]
      return {
        id,
        name,
        figures: summary ? figuresOf({ ...report, ...summary }) : [],
      }
    })
  const shares = (metrics: readonly Metric[], all: Shares = {}) =>
    metrics.map((metric) => {
      const { phases, ...share } = figures.shareOf(metric, all)
      return { ...share, detail: phases.join('\n') }
    })

  return (
    <>
      <Card className="flex-row gap-[16px]">
        {reports.map((report) => (
          <Contender key={report.plant.id} report={report} />
        ))}
      </Card>
      <FigurePairs
        title={t('run.compare.yield')}
        sides={each(({ plant, grow }) => [
          ...figures.yieldOf([plant], grow),
          figures.ratingOf(plant),
        ])}
      />
      <FigurePairs
        title={t('run.timing')}
        sides={each(({ plant }) => figures.timingOf(plant))}
      />
      <FigurePairs
        title={t('run.phases')}
        sides={each(({ plant }) => figures.daysOf([plant]))}
      />
      <FigurePairs title={t('run.supplies')} sides={each(figures.suppliesOf)} />
      <FigurePairs
        title={t('run.shares')}
        hint={t('run.sharesHint')}
        sides={each(({ entryShares }) => shares(Metric.literals, entryShares))}
      />
      {[...sensors].map((sensor) => (
        <FigurePairs
          key={sensor}
          title={t('run.sensorShares')}
          hint={t('run.sensorHint', { sensor })}
          sides={each(({ sensorShares }) =>
            shares(SENSOR_METRICS, sensorShares.get(sensor))
          )}
        />
      ))}
    </>
  )
}

function Contender({ report }: { report: PlantReport }) {
  const { plant, grow, digest } = report
  const words = usePlantWords(report)
  return (
    <View className="flex-1 gap-1">
      <PlantPicture photo={digest.lastPhoto} />
      <Text variant="title">{plant.name}</Text>
      <Text variant="small" tone="accent">
        {words.phase}
      </Text>
      <Text variant="caption" tone="muted">
        {dotted(words.day, plant.strainName, grow.name)}
      </Text>
    </View>
  )
}
