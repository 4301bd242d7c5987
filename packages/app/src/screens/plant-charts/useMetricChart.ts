import { mediumChangesIn, phaseChangesIn } from '@fanleaf/shared/chart/period'
import {
  type PeriodRecords,
  plantChartOf,
  type Track,
} from '@fanleaf/shared/chart/plant-chart'
import { xOfDay } from '@fanleaf/shared/chart/position'
import type { Series } from '@fanleaf/shared/chart/series'
import { METRICS, type Metric } from '@fanleaf/shared/reading/metrics'
import { useMemo } from 'react'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

/** What a metric's chart draws for the open plant, with its words. */
export function useMetricChart(metric: Metric, records: PeriodRecords) {
  const { t } = useTranslation()
  const { units } = useFormat()
  const report = useOpenPlant()

  return useMemo(() => {
    const { plant } = report
    const { period } = records
    const { runoffField, targetPerMedium } = METRICS[metric]

    function styleOf({ source }: Track): Omit<Series, 'points'> {
      if (source === 'typed') {
        const label = t(`chart.source.${runoffField ? 'input' : 'typed'}`)
        return { look: 'solid', label }
      }
      if (source === 'runoff')
        return { look: 'dashed', label: t('chart.source.runoff') }
      const formerGrow =
        source.growId !== plant.growId &&
        plant.moves?.find((move) => move.fromGrowId === source.growId)
          ?.fromGrowName
      return { look: 'envelope', label: dotted(source.sensor, formerGrow) }
    }

    const { band, tracks } = plantChartOf(report, records, metric, units)
    const phases = phaseChangesIn(report, period).map(({ date, phase }) => ({
      x: xOfDay(date),
      label: t(`terms.phase.${phase}`),
    }))
    const media = mediumChangesIn(report, period).map(({ date, medium }) => ({
      x: xOfDay(date),
      label: t(`terms.medium.${medium}`),
    }))
    return {
      band,
      span: period,
      markers: targetPerMedium ? [...phases, ...media] : phases,
      series: tracks.map((track) => ({ ...track, ...styleOf(track) })),
    }
  }, [report, records, metric, units, t])
}
