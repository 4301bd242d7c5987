import { router } from 'expo-router'
import { TabTitle } from '@/components/layout/Headers'
import { Screen, ScreenScroll } from '@/components/layout/Screen'
import { Group, Row } from '@/components/ui/Rows'
import { useTranslation } from '@/i18n/useTranslation'
import { DataGroup } from '@/screens/settings/components/DataGroup'
import { Preference } from '@/screens/settings/components/Preference'
import { PrivacyGroup } from '@/screens/settings/components/PrivacyGroup'

export function SettingsScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenScroll>
        <TabTitle title={t('shell.tabs.settings')} />
        <Group>
          <Row
            icon="tune"
            label={t('settings.targets.title')}
            detail={t('settings.targets.detail')}
            onPress={() => router.navigate('/targets')}
          />
        </Group>
        <Group title={t('settings.appearance')}>
          <Preference name="theme" />
          <Preference name="language" />
        </Group>
        <Group title={t('settings.units')}>
          <Preference name="tempUnit" />
          <Preference name="volumeUnit" />
          <Preference name="dosageUnit" />
          <Preference name="ecUnit" />
          <Preference name="weightUnit" />
        </Group>
        <PrivacyGroup />
        <DataGroup />
      </ScreenScroll>
    </Screen>
  )
}
