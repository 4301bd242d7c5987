import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import {
  type EntrySurroundings,
  measurementsOf,
  recipientsOf,
} from '@fanleaf/shared/entry/read-draft'
import { phaseOn } from '@fanleaf/shared/plant/history'
import { verdictOf } from '@fanleaf/shared/reading/verdict'
import { rangeFor } from '@fanleaf/shared/target/lookup'
import { HumidityWindow } from '@/components/reading/HumidityWindow'
import { useToday } from '@/contexts/TodayContext'
import { useOutline } from '@/hooks/useOutline'

interface Props {
  draft: EntryDraft
  surroundings: EntrySurroundings
}

/** One line for each phase among the chosen plants in which the typed VPD is off. */
export function LiveHumidityWindows({ draft, surroundings }: Props) {
  const { targets } = useOutline()
  const today = useToday()
  const { grow, plants, units } = surroundings
  const { tempC, vpdKpa, leafOffsetC } = measurementsOf(draft, surroundings)
  if (tempC === undefined || vpdKpa === undefined) return null

  const day = draft.at ? dayOf(draft.at) : today
  const phases = recipientsOf(draft, plants).map((plant) => phaseOn(plant, day))
  return [...new Set(phases)].map((phase) => {
    const rh = rangeFor(targets, 'rh', phase, grow.medium)
    const vpd = rangeFor(targets, 'vpd', phase, grow.medium)
    return (
      verdictOf('vpd', vpdKpa, vpd, units) !== 'inRange' && (
        <HumidityWindow
          key={phase}
          air={{ tempC, leafOffsetC }}
          phase={phase}
          targets={{ rh, vpd }}
        />
      )
    )
  })
}
