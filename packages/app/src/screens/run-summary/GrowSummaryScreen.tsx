import type { Grow } from '@fanleaf/shared/grow/schema'
import { GrowFromRoute } from '@/components/layout/FromRoute'
import { FigureCards } from '@/components/run/Figures'
import { Group } from '@/components/ui/Rows'
import { useOutline } from '@/hooks/useOutline'
import { useRunFigures } from '@/i18n/useRunFigures'
import { useTranslation } from '@/i18n/useTranslation'
import { RunRow } from '@/screens/run-summary/components/RunRow'
import { SummaryFrame } from '@/screens/run-summary/components/SummaryFrame'

export function GrowSummaryScreen() {
  return <GrowFromRoute>{(grow) => <GrowSummary grow={grow} />}</GrowFromRoute>
}

function GrowSummary({ grow }: { grow: Grow }) {
  const { t } = useTranslation()
  const figures = useRunFigures()
  const plants = useOutline().plants.filter(({ growId }) => growId === grow.id)
  return (
    <SummaryFrame plants={plants} subtitle={grow.name}>
      {plants.some((plant) => plant.harvestedAt) && (
        <FigureCards figures={figures.yieldOf(plants, grow)} />
      )}
      <Group title={t('run.plants')}>
        {plants.map((plant) => (
          <RunRow key={plant.id} plant={plant} />
        ))}
      </Group>
    </SummaryFrame>
  )
}
