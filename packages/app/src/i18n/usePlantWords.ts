import type { PlantReport } from '@fanleaf/shared/diary/plant-report'
import type { Outlook } from '@fanleaf/shared/plant/outlook'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { useFormat } from '@/i18n/LocaleContext'
import { dotted } from '@/utils/join'

/** "in 30 days", "today" or "Overdue 2 days". */
export function countdownText(t: TFunction, { daysLeft }: Outlook) {
  if (daysLeft === undefined) return undefined
  if (daysLeft === 0) return t('plant.dueToday')
  return daysLeft > 0
    ? t('plant.inDays', { count: daysLeft })
    : t('plant.overdue', { count: -daysLeft })
}

/** The phrases that cards and headers share about a plant. */
export function usePlantWords({ plant, outlook, score }: PlantReport) {
  const { t } = useTranslation()
  const date = useFormat().day(outlook.harvestDate)
  const countdown = countdownText(t, outlook)
  return {
    phase: t(`terms.phase.${plant.phase}`),
    day: t('plant.day', { day: outlook.growDay }),
    harvest: t(plant.harvestedAt ? 'plant.harvestedOn' : 'plant.harvestOn', {
      date,
    }),
    countdown,
    overdue: (outlook.daysLeft ?? 0) < 0 ? countdown : undefined,
    score: score
      ? t('plant.score.spoken', {
          value: score.value,
          status: t(`terms.light.${score.light}`),
        })
      : t('plant.score.none'),
    causes: dotted(
      ...(score?.causes ?? []).map(({ metric, verdict }) =>
        t(`terms.cause.${verdict}`, { metric: t(`terms.metric.${metric}`) })
      )
    ),
  }
}
