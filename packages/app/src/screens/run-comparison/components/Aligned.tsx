import { startOfPhase } from '@fanleaf/shared/plant/history'
import {
  ALIGNMENTS,
  type AlignedRun,
  type Alignment,
  aligned,
} from '@fanleaf/shared/run/comparison'
import type { Run } from '@fanleaf/shared/run/run'
import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceField } from '@/components/ui/ChoiceChips'
import { Aside } from '@/components/ui/Notice'
import { useToday } from '@/contexts/TodayContext'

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
  const today = useToday()
  const unflowered = runs.find(({ plant }) => !startOfPhase(plant, 'flowering'))
  const alignment = unflowered ? 'seedling' : value
  const sides = useMemo(
    () => runs.map((run) => aligned(run, alignment, today)),
    [runs, alignment, today]
  )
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
