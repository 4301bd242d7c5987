import { useEffect } from 'react'
import { BackHandler, Keyboard, ScrollView } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useTranslation } from '@/i18n/useTranslation'

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation()

  useEffect(() => {
    Keyboard.dismiss()
    // Back would otherwise work the screens underneath.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true
    )
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      className="absolute inset-0 bg-page"
      contentContainerClassName="grow justify-center px-[16px]"
    >
      <Notice
        icon="lock"
        title={t('privacy.lock.locked')}
        message={t('privacy.lock.lockedHint')}
      >
        <Button label={t('privacy.lock.unlock')} onPress={onUnlock} />
      </Notice>
    </ScrollView>
  )
}
