import { router } from 'expo-router'
import { SegmentedTabs } from '@/components/ui/SegmentedTabs'
import { useOpenPlant } from '@/contexts/PlantContext'
import { useTranslation } from '@/i18n/useTranslation'

export const PLANT_TABS = ['index', 'diary', 'charts', 'photos'] as const
export type PlantTab = (typeof PLANT_TABS)[number]

export function PlantTabBar({ current }: { current: PlantTab }) {
  const { t } = useTranslation()
  const { plant } = useOpenPlant()
  return (
    <SegmentedTabs
      options={PLANT_TABS}
      value={current}
      labelOf={(tab) => t(`plant.tabs.${tab}`)}
      onChange={(tab) =>
        router.navigate(`/plant/${plant.id}${tab === 'index' ? '' : `/${tab}`}`)
      }
    />
  )
}
