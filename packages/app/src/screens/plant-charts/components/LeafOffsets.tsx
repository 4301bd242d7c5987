import { leafOffsetsIn, type Track } from '@fanleaf/shared/chart/plant-chart'
import { useMemo } from 'react'
import { LeafOffsetNote } from '@/components/reading/LeafOffsetNote'
import { useOutline } from '@/hooks/useOutline'

export function LeafOffsets({ tracks }: { tracks: readonly Track[] }) {
  const { sensorImports } = useOutline()
  return useMemo(
    () => leafOffsetsIn(tracks, sensorImports),
    [tracks, sensorImports]
  ).map((offsetC) => <LeafOffsetNote key={offsetC} offsetC={offsetC} />)
}
