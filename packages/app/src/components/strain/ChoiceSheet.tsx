import type { ComponentProps } from 'react'
import { View } from 'react-native'
import { ChoiceChips } from '@/components/ui/ChoiceChips'
import { Sheet } from '@/components/ui/Sheet'

/** One choice in a sheet, which closes once it is made. */
export function ChoiceSheet<Option extends string>({
  onClose,
  ...choice
}: ComponentProps<typeof ChoiceChips<Option>> & { onClose: () => void }) {
  return (
    <Sheet title={choice.label} onClose={onClose}>
      {/* In a toolbar, arrow keys move without choosing. */}
      <View role="toolbar">
        <ChoiceChips
          {...choice}
          onChange={(option) => {
            onClose()
            choice.onChange(option)
          }}
        />
      </View>
    </Sheet>
  )
}
