import { startOfPhase } from '@fanleaf/shared/plant/history'
import {
  ALIGNMENTS,
  type AlignedRun,
  type Alignment,
  aligned,
} from '@fanleaf/shared/run/comparison'
import type { Run } from '@fanleaf/shared/run/run'
import { type ReactNode, useMemo } from 'react'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { Aside } from '@/components/ui/Notice'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { dotted } from '@/utils/join'

export interface AlignedPair {
  sides: readonly AlignedRun[]
  alignment: Alignment
}

interface Props {
  runs: readonly Run[]
  value: Alignment
  onChange: (alignment: Alignment) => void
  children: (pair: AlignedPair) => ReactNode
}

/** Lets the grower choose day 1, and hands over the runs on that axis. */
export function Aligned({ runs, value, onChange, children }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const { grows } = useOutline()
  const today = useToday()
  const unflowered = runs.find(({ plant }) => !startOfPhase(plant, 'flowering'))
  const alignment = unflowered ? 'seedling' : value
  const sides = useMemo(() => {
    // Every run may have its "Back left", and a legend must tell them apart.
    const areNamesakes = new Set(runs.map(({ plant }) => plant.name)).size === 1
    return runs.map(({ plant, ...run }) => {
      const origin = dotted(
        grows.find(({ id }) => id === plant.growId)?.name,
        format.day(plant.germinationDate)
      )
      const name = areNamesakes ? `${plant.name} (${origin})` : plant.name
      return aligned({ ...run, plant: { ...plant, name } }, alignment, today)
    })
  }, [runs, alignment, today, grows, format])
  return (
    <>
      {unflowered ? (
        <Aside
          text={t('run.compare.notFlowering', { name: unflowered.plant.name })}
        />
      ) : (
        <ChoiceField
          label={t('run.compare.alignment')}
          options={ALIGNMENTS}
          value={alignment}
          onChange={onChange}
          labelOf={(option) => t(`run.compare.axis.${option}`)}
        />
      )}
      {children({ sides, alignment })}
    </>
  )
}
