import { router } from 'expo-router'
import { Platform } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Group, Row } from '@/components/ui/Rows'
import { useAskOwner } from '@/contexts/OwnerContext'
import { useCommand } from '@/hooks/useCommand'
import { useOutline } from '@/hooks/useOutline'
import { useTranslation } from '@/i18n/useTranslation'
import { changeSettings } from '@/services/settings/change-settings'
import { notifyFailed } from '@/utils/notify'

export function PrivacyGroup() {
  const { t } = useTranslation()
  const { appLock } = useOutline().settings
  const askOwner = useAskOwner()
  const { mutate } = useCommand(changeSettings)

  const toggleLock = async () => {
    const answer = await askOwner()
    if (answer === 'unprotected' && !appLock)
      notifyFailed(t('privacy.lock.needsPasscode'))
    else if (answer !== 'refused') mutate({ appLock: !appLock })
  }

  return (
    <Group title={t('privacy.title')}>
      {Platform.OS !== 'web' && (
        <Row
          role="switch"
          aria-checked={appLock}
          icon="fingerprint"
          label={t('privacy.lock.label')}
          detail={t('privacy.lock.detail')}
          trailing={
            <Icon
              name={appLock ? 'toggle-on' : 'toggle-off'}
              size={48}
              color={appLock ? 'accent' : 'outline'}
            />
          }
          onPress={toggleLock}
        />
      )}
      <Row
        icon="shield"
        label={t('privacy.open')}
        detail={t('privacy.openDetail')}
        onPress={() => router.navigate('/privacy')}
      />
    </Group>
  )
}
