import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from '@/components/ui/Icon'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'

interface Props {
  icon: IconName
  title: string
  message: string
  /** What to do next. */
  children?: ReactNode
}

/** Fills a screen or list that is empty, or that failed. */
export function Notice({ icon, title, message, children }: Props) {
  return (
    <View className="w-full max-w-sm items-center gap-3 self-center px-2 py-12">
      <IconCircle isLarge icon={icon} />
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        className="max-w-full text-center"
      >
        {title}
      </Text>
      <Text tone="muted" className="max-w-full text-center">
        {message}
      </Text>
      {children && <View className="gap-2 self-stretch pt-3">{children}</View>}
    </View>
  )
}

/** A quiet line of explanation within a screen. */
export function Aside({
  icon = 'info-outline',
  text,
}: {
  icon?: IconName
  text: string
}) {
  return (
    <View className="flex-row items-center gap-3 rounded-field bg-tint px-[16px] py-3">
      <Icon name={icon} />
      <Text variant="small" tone="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  )
}
