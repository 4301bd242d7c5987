import type { ComponentProps } from 'react'
import { ChoiceChips } from '@/components/ui/ChoiceChips'
import { Sheet } from '@/components/ui/Sheet'

/** One choice in a sheet, which closes once it is made. */
export function ChoiceSheet<Option extends string>({
  onClose,
  ...choice
}: ComponentProps<typeof ChoiceChips<Option>> & { onClose: () => void }) {
  return (
    <Sheet title={choice.label} onClose={onClose}>
      <ChoiceChips
        {...choice}
        onChange={(option) => {
          onClose()
          choice.onChange(option)
        }}
      />
    </Sheet>
  )
}
