import type { Plant } from '@fanleaf/shared/plant/schema'
import { router } from 'expo-router'
import type { MenuItem } from '@/components/ui/Menu'
import { useTranslation } from '@/i18n/useTranslation'

/** The ways to look back on a plant's run. */
export function useRunLinks({ id }: Plant): MenuItem[] {
  const { t } = useTranslation()
  return [
    {
      icon: 'insights',
      label: t('run.summary'),
      detail: t('run.teaser'),
      onPress: () => router.navigate(`/summary/${id}`),
    },
    {
      icon: 'compare-arrows',
      label: t('run.compare.action'),
      detail: t('run.compare.teaser'),
      onPress: () => router.navigate(`/compare/${id}`),
    },
  ]
}
