import { percentOf } from '@fanleaf/shared/chart/points'
import { round } from '@fanleaf/shared/common/round'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { countedRecordOf } from '@fanleaf/shared/harvest/record'
import {
  gramsPerWattOf,
  stoodTogether,
  weighingOf,
} from '@fanleaf/shared/harvest/yield'
import { isRunning } from '@fanleaf/shared/plant/history'
import { expectedHarvestOf } from '@fanleaf/shared/plant/outlook'
import { GrowingPhase, type Plant } from '@fanleaf/shared/plant/schema'
import type { Metric } from '@fanleaf/shared/reading/metrics'
import type { Shares, Tally } from '@fanleaf/shared/run/shares'
import type { RunSummary } from '@fanleaf/shared/run/summary'
import type { Supply } from '@fanleaf/shared/run/supplies'
import {
  dayRangeOf,
  harvestTimingOf,
  STRETCHES,
} from '@fanleaf/shared/run/timing'
import { toShown } from '@fanleaf/shared/units/quantities'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { NO_VALUE, withSymbol } from '@/i18n/number-formats'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

/** One figure in words. What wasn't recorded has no text. */
export interface RunFigure {
  key: string
  label: string
  text: string | undefined
  detail?: string
}

/** From here on, millilitres of water read better as litres. */
const MANY_ML = 10_000

const percentText = (tally: Tally | undefined) =>
  tally && withSymbol(percentOf(tally.inRange, tally.of), '%')

/** The figures that summaries and comparisons share. */
export function useRunFigures() {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  const outline = useOutline()

  const weightOf = (plants: readonly Plant[], key: 'wetG' | 'dryG') => {
    const weighing = weighingOf(plants, key)
    const bearing = plants.filter((plant) => !plant.ended).length
    return {
      key,
      label: t(`harvest.${key}`),
      text: weighing && format.measure('weight', weighing.grams),
      detail:
        weighing && weighing.plants < bearing
          ? t('run.weighed', { weighed: weighing.plants, plants: bearing })
          : undefined,
    }
  }

  const perWatt = (plants: readonly Plant[], { id, lampWatts = 0 }: Grow) => {
    const figure = { key: 'perWatt', label: t('run.perWatt') }
    const ratio = gramsPerWattOf(plants, lampWatts)
    if (typeof ratio === 'string')
      return { ...figure, text: undefined, detail: t(`run.wattGap.${ratio}`) }
    const isPart = outline.plants.some(
      (other) =>
        other.growId === id &&
        !other.ended &&
        !plants.some((plant) => plant.id === other.id) &&
        stoodTogether([...plants, other])
    )
    return {
      ...figure,
      text: withSymbol(format.number(ratio, 2), 'g/W'),
      detail: t(isPart ? 'run.lampPart' : 'run.lamp', {
        watts: format.measure('watts', lampWatts),
      }),
    }
  }

  const stars = (rating: number | undefined) =>
    rating === undefined
      ? undefined
      : t('run.stars', { value: format.number(rating) })

  // Three decimals, as in "10.422 gal", would read like thousands.
  const water = (ml: number) =>
    ml >= MANY_ML
      ? format.withUnit(
          'mixVolume',
          format.number(round(toShown('mixVolume', ml, format.units), 2))
        )
      : format.measure('amount', ml)

  const product = (ml: number) =>
    withSymbol(format.number(round(ml, ml < 1 ? 4 : 1)), 'ml')

  const supply = (given: Supply, textOf: (ml: number) => string) => ({
    text: given.ml === undefined ? undefined : textOf(given.ml),
    detail: dotted(
      given.entries > 0 && t('terms.entries', { count: given.entries }),
      given.withoutAmount > 0 &&
        t('run.withoutAmount', { count: given.withoutAmount })
    ),
  })

  const lateness = (days: number) =>
    days === 0
      ? t('run.asPlanned')
      : t(days > 0 ? 'run.late' : 'run.early', { count: Math.abs(days) })

  return {
    stars,
    weightOf,
    yieldOf: (plants: readonly Plant[], grow: Grow): RunFigure[] => [
      weightOf(plants, 'dryG'),
      weightOf(plants, 'wetG'),
      perWatt(plants, grow),
    ],
    ratingOf: (plant: Plant): RunFigure => ({
      key: 'rating',
      label: t('harvest.rating'),
      text: stars(countedRecordOf(plant)?.rating),
    }),
    daysOf: (plants: readonly Plant[]) =>
      STRETCHES.map((key): RunFigure => {
        const range = dayRangeOf(plants, key, today)
        const isOpen = plants.some(
          (plant) =>
            isRunning(plant) && (key === 'total' || key === plant.phase)
        )
        return {
          key,
          label: t(key === 'total' ? 'run.total' : `terms.phase.${key}`),
          text:
            range &&
            (range.min === range.max
              ? t('run.days', { count: range.min })
              : t('run.dayRange', { ...range })),
          detail: isOpen ? t('run.untilToday') : undefined,
        }
      }),
    timingOf(plant: Plant): RunFigure[] {
      const { planned, actual, daysLate } = harvestTimingOf(plant) ?? {}
      const expected =
        planned &&
        t('run.expected', { date: format.day(expectedHarvestOf(plant)) })
      return [
        {
          key: 'planned',
          label: t('run.planned'),
          text: planned && format.day(planned),
        },
        {
          key: 'actual',
          label: t('run.actual'),
          text: actual && format.day(actual),
          detail: daysLate === undefined ? expected : lateness(daysLate),
        },
      ]
    },
    suppliesOf: (summary: RunSummary): RunFigure[] => [
      { key: 'water', label: t('run.water'), ...supply(summary.water, water) },
      ...summary.products.map((used) => ({
        key: `product.${used.key}`,
        label: used.name,
        ...supply(used, product),
      })),
    ],
    shareOf(metric: Metric, { [metric]: tallies }: Shares) {
      const byPhase = (phase: GrowingPhase) =>
        `${t(`terms.phase.${phase}`)} ${percentText(tallies?.[phase]) ?? NO_VALUE}`
      return {
        key: metric,
        label: t(`terms.metric.${metric}`),
        text: percentText(tallies?.total),
        phases: tallies ? GrowingPhase.literals.map(byPhase) : [],
      }
    },
  }
}
