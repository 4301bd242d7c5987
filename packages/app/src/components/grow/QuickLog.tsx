import { lastWateringsOf, latestPourOf } from '@fanleaf/shared/entry/repeat'
import { ENTRY_TYPES } from '@fanleaf/shared/entry/types'
import type { Grow } from '@fanleaf/shared/grow/schema'
import { isRunning } from '@fanleaf/shared/plant/history'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import type { IconName } from '@/components/ui/Icon'
import { useIsNarrow } from '@/components/ui/useIsNarrow'
import { useOutline } from '@/hooks/useOutline'
import { useTranslation } from '@/i18n/useTranslation'
import { openNewEntry, openRepeat } from '@/utils/entry-routes'

/** The entries that a running grow needs most, one tap from their form. */
export function QuickLog({ grow: { id: growId, name } }: { grow: Grow }) {
  const { t } = useTranslation()
  const outline = useOutline()
  const isNarrow = useIsNarrow()
  const plants = outline.plants.filter((plant) => plant.growId === growId)
  if (!plants.some(isRunning)) return null
  const pour = latestPourOf(lastWateringsOf(outline, plants))

  const button = (action: string, icon: IconName, onPress: () => void) => (
    <Button
      isCompact
      variant="tinted"
      icon={isNarrow ? undefined : icon}
      label={action}
      spokenLabel={t('logging.inGrow', { action, name })}
      className="grow"
      // On a phone a shorthand would lose to the single edges that classes set.
      style={{ paddingLeft: 10, paddingRight: 10, columnGap: 4 }}
      onPress={onPress}
    />
  )

  return (
    <View className="flex-row flex-wrap gap-[6px]">
      {pour &&
        button(t('logging.repeat'), 'replay', () =>
          openRepeat(
            growId,
            pour.map(({ plantId }) => plantId)
          )
        )}
      {button(t('logging.water'), ENTRY_TYPES.watering.icon, () =>
        openNewEntry({ growId, type: 'watering' })
      )}
      {button(t('logging.climate'), ENTRY_TYPES.climate.icon, () =>
        openNewEntry({ growId, type: 'climate' })
      )}
    </View>
  )
}
