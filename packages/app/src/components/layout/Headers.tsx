import type { ReactNode } from 'react'
import { View } from 'react-native'
import { COLUMN } from '@/components/layout/Screen'
import { IconButton } from '@/components/ui/IconButton'
import { PinnedTitle } from '@/components/ui/PinnedTitle'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'
import { goBack } from '@/utils/go-back'
import { cx } from '@/utils/join'

export interface HeaderProps {
  title: string
  subtitle?: string
  /** At the far end. */
  action?: ReactNode
}

export function BackButton({ closes }: { closes?: boolean }) {
  const { t } = useTranslation()
  return (
    <IconButton
      icon={closes ? 'close' : 'arrow-back'}
      label={t(closes ? 'common.close' : 'common.back')}
      onPress={goBack}
    />
  )
}

/** The header of a screen that was opened from another. */
export function Header({
  title,
  subtitle,
  action,
  closes,
}: HeaderProps & { closes?: boolean }) {
  return (
    <View className={cx(COLUMN, 'flex-row items-center gap-[12px] py-[12px]')}>
      <BackButton closes={closes} />
      <PinnedTitle title={title} subtitle={subtitle} />
      {action}
    </View>
  )
}

/** The large title of a main tab. */
export function TabTitle({ title, subtitle, action }: HeaderProps) {
  return (
    <View className="flex-row items-end gap-3 pt-6">
      <View className="min-h-[44px] flex-1 justify-end">
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {action}
    </View>
  )
}
