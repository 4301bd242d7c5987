import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon, type IconName } from '@/components/ui/Icon'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'
import { Touchable, type TouchableProps } from '@/components/ui/Touchable'

/** A titled card of rows or fields. */
export function Group({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title ? <Text role="heading" aria-level={2} variant="label" tone="muted" className="px-2 pt-2">{title}</Text> : null}
      <Card className="gap-3">{children}</Card>
    </View>
  )
}

export interface RowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName
  detail?: string
  isDestructive?: boolean
  /** In place of the chevron. */
  trailing?: ReactNode
}

export function Row({ icon, detail, isDestructive, trailing = <Icon name="chevron-right" color="muted" />, ...props }: RowProps) {
  return (
    <Touchable accessibilityHint={detail} className="flex-row items-center gap-3" {...props}>
      <IconCircle icon={icon} ground={isDestructive ? 'danger' : 'tint'} />
      <View className="flex-1">
        <Text variant="strong" tone={isDestructive ? 'red' : 'ink'}>{props.label}</Text>
        {detail ? <Text variant="small" tone="muted">{detail}</Text> : null}
      </View>
      {trailing}
    </Touchable>
  )
}
