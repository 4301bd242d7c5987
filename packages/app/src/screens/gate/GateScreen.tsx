import { unitsFor } from '@fanleaf/shared/units/regional'
import { useLocales } from 'expo-localization'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { LeafMark } from '@/components/LeafMark'
import { LegalNotices } from '@/components/LegalNotices'
import { COLUMN, Footer, Screen } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useCommand } from '@/hooks/useCommand'
import { confirmAge } from '@/services/settings/confirm-age'

export function GateScreen() {
  const { t } = useTranslation()
  const [region] = useLocales()
  const [hasDeclined, setDeclined] = useState(false)
  const confirm = useCommand(confirmAge)

  if (hasDeclined) {
    return (
      <Screen key="blocked">
        <ScrollView contentContainerClassName="grow justify-center px-[16px]">
          <Notice
            icon="block"
            title={t('gate.blocked.title')}
            message={t('gate.blocked.message')}
          />
        </ScrollView>
      </Screen>
    )
  }

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-between gap-4 md:justify-center">
        <View className={COLUMN}>
          <View className="items-center gap-1 pt-14 pb-7">
            <LeafMark size={112} />
            <Text role="heading" variant="display" className="pt-3">
              {t('common.appName')}
            </Text>
            <Text tone="muted" className="text-center">
              {t('gate.tagline')}
            </Text>
          </View>
          <LegalNotices />
        </View>
        <Footer>
          <Button
            label={t('gate.confirm')}
            onPress={() => confirm.mutate(unitsFor(region))}
          />
          <Button
            variant="plain"
            label={t('gate.decline')}
            onPress={() => setDeclined(true)}
          />
        </Footer>
      </ScrollView>
    </Screen>
  )
}
