import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { LegalNotices } from '@/components/LegalNotices'
import { Header } from '@/components/layout/Headers'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { Fact, Group } from '@/components/ui/Rows'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'

const PLACE = Platform.OS === 'web' ? 'browser' : 'phone'

const SECTIONS = [
  {
    title: 'stored',
    facts: [
      { key: `${PLACE}.diary`, icon: 'menu-book' },
      { key: 'photos', icon: 'photo-camera' },
      { key: 'copies', icon: 'history' },
    ],
  },
  {
    title: 'leaves',
    facts: [
      { key: `${PLACE}.cloud`, icon: 'cloud-off' },
      { key: 'exports', icon: 'lock-open' },
    ],
  },
] as const

export function PrivacyScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <Header title={t('privacy.open')} />
      <ScreenScroll isReadOnly>
        <LegalNotices />
        {SECTIONS.map(({ title, facts }) => (
          <Group key={title} title={t(`privacy.${title}`)}>
            {facts.map(({ key, icon }) => (
              <Fact
                key={key}
                icon={icon}
                label={t(`privacy.${key}.title`)}
                detail={t(`privacy.${key}.text`)}
              />
            ))}
          </Group>
        ))}
        <Text variant="small" tone="muted" className="pt-2 text-center">
          {[t('common.appName'), Constants.expoConfig?.version].join(' ')}
        </Text>
      </ScreenScroll>
    </Screen>
  )
}
