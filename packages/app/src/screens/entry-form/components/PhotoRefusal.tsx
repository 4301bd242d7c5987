import { MAX_PHOTOS_AT_ONCE } from '@fanleaf/shared/photo/draft'
import { Linking, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/ErrorText'
import { useTranslation } from '@/i18n/useTranslation'
import type { Refusal } from '@/screens/entry-form/usePhotoPicking'

/** Says why no photo came, and offers the way on. */
export function PhotoRefusal({
  reason,
  names = '',
  onUseLibrary,
}: Refusal & { onUseLibrary: () => void }) {
  const { t } = useTranslation()
  return (
    <View className="gap-2 rounded-field bg-red-soft p-[16px]">
      <ErrorText
        message={t(`photo.refusal.${reason}`, {
          names,
          limit: MAX_PHOTOS_AT_ONCE,
        })}
      />
      {reason === 'cameraDenied' && (
        <Button
          isCompact
          label={t('photo.useLibrary')}
          onPress={onUseLibrary}
        />
      )}
      {(reason === 'cameraDenied' || reason === 'libraryDenied') && (
        <Button
          isCompact
          role="link"
          variant="tinted"
          icon="open-in-new"
          label={t('photo.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </View>
  )
}
