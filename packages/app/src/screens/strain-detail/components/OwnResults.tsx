import { resultsOf } from '@fanleaf/shared/run/strain-results'
import { FigureRows } from '@/components/run/Figures'
import { Group } from '@/components/ui/Rows'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { useRunFigures } from '@/i18n/useRunFigures'
import { useTranslation } from '@/i18n/useTranslation'

/** What the grower's harvested plants of a strain came to. */
export function OwnResults({ strainId }: { strainId: string }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { stars } = useRunFigures()
  const results = resultsOf(useOutline().plants, strainId)
  if (!Object.values(results).some(Boolean)) return null

  const figure = (
    key: keyof typeof results,
    textOf: (value: number) => string | undefined
  ) => {
    const mean = results[key]
    return {
      key,
      label: t(`run.strain.${key}`),
      text: mean && textOf(mean.value),
      detail: mean && t('run.strain.meanOf', { count: mean.plants }),
    }
  }
  const days = (['photoperiod', 'autoflower'] as const)
    .filter((type) => results[type])
    .map((type) => figure(type, (count) => t('run.days', { count })))

  return (
    <Group title={t('run.strain.title')}>
      <FigureRows
        figures={[
          ...days,
          figure('dryG', (grams) => format.measure('weight', grams)),
          figure('rating', stars),
        ]}
      />
    </Group>
  )
}
