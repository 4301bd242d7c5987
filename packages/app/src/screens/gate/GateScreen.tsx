import { unitsFor } from '@fanleaf/shared/units/regional'
import { useLocales } from 'expo-localization'
import { useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { LeafMark } from '@/components/LeafMark'
import { LegalNotices } from '@/components/LegalNotices'
import { COLUMN, Footer, Screen } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useCommand } from '@/hooks/useCommand'
import { useTranslation } from '@/i18n/useTranslation'
import { confirmAge } from '@/services/settings/confirm-age'
import { cx } from '@/utils/join'

export function GateScreen() {
  const { t } = useTranslation()
  const [region] = useLocales()
  const [hasDeclined, setDeclined] = useState(false)
  const confirm = useCommand(confirmAge)
  const isShort = useWindowDimensions().height < 740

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
      <View className="flex-1 md:justify-center">
        <ScrollView
          tabIndex={0}
          className="web:-outline-offset-2 md:grow-0"
          contentContainerClassName="pb-4"
        >
          <View className={COLUMN}>
            <View
              className={cx(
                'items-center gap-1',
                isShort ? 'py-3' : 'pt-14 pb-7'
              )}
            >
              <LeafMark size={isShort ? 56 : 112} />
              <Text role="heading" variant="display" className="pt-3">
                {t('common.appName')}
              </Text>
              <Text tone="muted" className="text-center">
                {t('gate.tagline')}
              </Text>
            </View>
            <LegalNotices />
          </View>
        </ScrollView>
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
      </View>
    </Screen>
  )
}
