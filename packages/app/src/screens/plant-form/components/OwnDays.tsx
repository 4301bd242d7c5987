import type { Plant } from '@fanleaf/shared/plant/schema'
import { resultsOf } from '@fanleaf/shared/run/strain-results'
import { memo } from 'react'
import { Aside } from '@/components/ui/Notice'
import { useOutline } from '@/hooks/useOutline'
import { useTranslation } from '@/i18n/useTranslation'

/** Says how long the linked strain took for this grower. */
export const OwnDays = memo(function OwnDays({
  strainId,
  type,
}: Pick<Plant, 'strainId' | 'type'>) {
  const { t } = useTranslation()
  const mean = resultsOf(useOutline().plants, strainId)[type]
  if (!mean) return null
  const days = t('run.days', { count: mean.value })
  return (
    <Aside
      icon="history"
      text={t(`run.ownDays.${type}`, { days, count: mean.plants })}
    />
  )
})
