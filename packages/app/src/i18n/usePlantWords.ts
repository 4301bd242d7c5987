import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import {
  type HarvestStage,
  harvestStageOf,
} from '@fanleaf/shared/harvest/record'
import type { Outlook } from '@fanleaf/shared/plant/outlook'
import type { Plant } from '@fanleaf/shared/plant/schema'
import type { TFunction } from 'i18next'
import { useToday } from '@/contexts/TodayContext'
import { type Format, useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

/** "in 30 days", "today" or "Overdue 2 days". */
export function countdownText(t: TFunction, { daysLeft }: Outlook) {
  if (daysLeft === undefined) return undefined
  if (daysLeft === 0) return t('plant.dueToday')
  return daysLeft > 0
    ? t('plant.inDays', { count: daysLeft })
    : t('plant.overdue', { count: -daysLeft })
}

/** "Harvested 7 Jun" or "Ended 12 Apr · Male"; nothing for a running plant. */
export function outcomeText(
  t: TFunction,
  format: Format,
  { harvestedAt, ended }: Plant
) {
  if (harvestedAt)
    return t('plant.harvestedOn', { date: format.day(harvestedAt) })
  return (
    ended &&
    dotted(
      t('harvest.end.on', { date: format.day(ended.date) }),
      t(`harvest.end.reasons.${ended.reason}`)
    )
  )
}

/** "Drying, day 6" or "Curing, week 3". */
export const stageText = (t: TFunction, stage: HarvestStage) =>
  stage.name === 'drying'
    ? t('harvest.drying', { day: stage.day })
    : t('harvest.curing', { week: stage.week })

/** The score with its colour in words, for a screen reader. */
export const scoreText = (t: TFunction, score: PlantReport['score']) =>
  score
    ? t('plant.score.spoken', {
        value: score.value,
        status: t(`terms.light.${score.light}`),
      })
    : t('plant.score.none')

/** The phrases that cards and headers share about a plant. */
export function usePlantWords({ plant, outlook, score, gauges }: PlantReport) {
  const { t } = useTranslation()
  const format = useFormat()
  const stage = harvestStageOf(plant, useToday())
  const countdown = countdownText(t, outlook)
  const sensors = new Set(
    gauges.map(({ reading }) => score && reading?.isRecent && reading.sensor)
  )
  return {
    phase: stage
      ? stageText(t, stage)
      : t(plant.ended ? 'harvest.end.state' : `terms.phase.${plant.phase}`),
    day: t('plant.day', { day: outlook.growDay }),
    harvest:
      outcomeText(t, format, plant) ??
      t('plant.harvestOn', { date: format.day(outlook.harvestDate) }),
    countdown,
    overdue: (outlook.daysLeft ?? 0) < 0 ? countdown : undefined,
    score: scoreText(t, score),
    causes: dotted(
      ...(score?.causes ?? []).map(({ metric, verdict }) =>
        t(`terms.cause.${verdict}`, { metric: t(`terms.metric.${metric}`) })
      ),
      ...[...sensors].map((name) => name && t('sensor.named', { name }))
    ),
  }
}
