import { Icon } from '@/components/ui/Icon'
import { Touchable } from '@/components/ui/Touchable'
import { FLOATING_SHADOW } from '@/theme/tokens'

export function Fab(props: { label: string; onPress: () => void }) {
  return (
    <Touchable
      className="size-[62px] items-center justify-center rounded-full bg-fill"
      style={FLOATING_SHADOW}
      {...props}
    >
      <Icon name="add" size={28} color="on-fill" />
    </Touchable>
  )
}
