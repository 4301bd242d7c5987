import type { Strain } from '@fanleaf/shared/strain/schema'
import { router } from 'expo-router'
import { Keyboard, View } from 'react-native'
import { TabTitle } from '@/components/layout/Headers'
import { COLUMN, Screen } from '@/components/layout/Screen'
import { StrainBrowser } from '@/components/strain/StrainBrowser'
import { IconButton } from '@/components/ui/IconButton'
import { useTranslation } from '@/i18n/useTranslation'
import { cx } from '@/utils/join'

function open({ id }: Strain) {
  Keyboard.dismiss()
  router.navigate(`/strain/${id}`)
}

const add = (name?: string) =>
  router.navigate({ pathname: '/strain/new', params: { name } })

export function StrainSearchScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <View className={cx(COLUMN, 'pt-1 pb-3')}>
        <TabTitle
          title={t('strain.title')}
          action={
            <IconButton
              icon="add"
              label={t('strain.own.add')}
              onPress={() => add()}
            />
          }
        />
      </View>
      <StrainBrowser onPick={open} onAdd={add} />
    </Screen>
  )
}
