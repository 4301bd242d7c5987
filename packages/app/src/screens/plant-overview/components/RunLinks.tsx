import type { Plant } from '@fanleaf/shared/plant/schema'
import { useRunLinks } from '@/components/run/useRunLinks'
import { Group, Row } from '@/components/ui/Rows'

export function RunLinks({ plant }: { plant: Plant }) {
  return (
    <Group>
      {useRunLinks(plant).map((link) => (
        <Row key={link.label} {...link} />
      ))}
    </Group>
  )
}
