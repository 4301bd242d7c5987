import { router } from 'expo-router'
import { View } from 'react-native'
import { Dock } from '@/components/layout/Screen'
import { Fab } from '@/components/ui/Fab'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useTranslation } from '@/i18n/useTranslation'
import { FLOATING_SHADOW } from '@/theme/tokens'
import { cx } from '@/utils/join'

export const MAIN_TABS = [
  { name: 'index', href: '/', label: 'shell.tabs.grows', icon: 'yard' },
  {
    name: 'strains',
    href: '/strains',
    label: 'strain.title',
    icon: 'menu-book',
  },
  {
    name: 'settings',
    href: '/settings',
    label: 'shell.tabs.settings',
    icon: 'settings',
  },
] as const

export function MainTabBar({ current }: { current: string | undefined }) {
  const { t } = useTranslation()
  return (
    <Dock>
      <View
        role="tablist"
        className="flex-1 flex-row rounded-full border border-line bg-card p-[4px]"
        style={FLOATING_SHADOW}
      >
        {MAIN_TABS.map(({ name, href, label, icon }) => {
          const tone = name === current ? 'accent' : 'muted'
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(label)}
              aria-selected={name === current}
              className={cx(
                'grow items-center justify-center rounded-full py-[6px]',
                name === current ? 'bg-green-soft' : 'bg-card'
              )}
              onPress={() => router.navigate(href)}
            >
              <Icon name={icon} size={24} color={tone} />
              <Text variant="bar" tone={tone} maxFontSizeMultiplier={1.2}>
                {t(label)}
              </Text>
            </Touchable>
          )
        })}
      </View>
      {current === 'index' && (
        <Fab
          label={t('grow.new')}
          onPress={() => router.navigate('/grow/new')}
        />
      )}
    </Dock>
  )
}
