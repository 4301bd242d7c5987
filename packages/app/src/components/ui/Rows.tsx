import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon, type IconName } from '@/components/ui/Icon'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'
import { Touchable, type TouchableProps } from '@/components/ui/Touchable'

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone="muted"
      className="px-2 pt-2"
    >
      {title}
    </Text>
  )
}

/** A titled card of rows or fields. */
export function Group({
  title,
  children,
}: {
  title?: string
  children: ReactNode
}) {
  return (
    <View className="gap-2">
      {title ? <SectionTitle title={title} /> : null}
      <Card className="gap-4">{children}</Card>
    </View>
  )
}

interface FactProps {
  icon: IconName
  label: string
  detail?: string
  isDestructive?: boolean
  trailing?: ReactNode
}

/** A row that only tells. */
export function Fact({
  icon,
  label,
  detail,
  isDestructive,
  trailing,
}: FactProps) {
  return (
    <View className="flex-row items-center gap-[12px]">
      <IconCircle icon={icon} ground={isDestructive ? 'danger' : 'tint'} />
      <View className="flex-1">
        <Text variant="strong" tone={isDestructive ? 'red' : 'ink'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  )
}

export type RowProps = FactProps & Omit<TouchableProps, 'children'>

/** A row that leads somewhere. It ends in a chevron unless told otherwise. */
export function Row({
  icon,
  detail,
  isDestructive,
  trailing = <Icon name="chevron-right" color="muted" />,
  ...props
}: RowProps) {
  return (
    <Touchable
      showsDetails={Boolean(detail)}
      accessibilityHint={detail}
      className="justify-center"
      {...props}
    >
      <Fact
        icon={icon}
        label={props.label}
        detail={detail}
        isDestructive={isDestructive}
        trailing={trailing}
      />
    </Touchable>
  )
}
