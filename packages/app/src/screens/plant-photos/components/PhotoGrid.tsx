import type { PhotoEntry } from '@fanleaf/shared/photo/entry'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { useState } from 'react'
import { View } from 'react-native'
import { COLUMN, DockSpace } from '@/components/layout/Screen'
import { LIVE_REGION } from '@/components/ui/access/live-region'
import { Button } from '@/components/ui/Button'
import { List } from '@/components/ui/List'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n/useTranslation'
import { PhotoTile } from '@/screens/plant-photos/components/PhotoTile'
import { cx } from '@/utils/join'
import { openPhoto, openPhotoCompare } from '@/utils/photo-routes'

interface Props {
  plant: Plant
  /** Oldest first. */
  photos: readonly PhotoEntry[]
}

export function PhotoGrid({ plant, photos }: Props) {
  const { t } = useTranslation()
  const [selection, setSelection] = useState<{ firstId?: string }>()
  const canCompare = photos.length > 1
  const isSelecting = canCompare && selection !== undefined
  const firstId = selection?.firstId

  function select({ id }: PhotoEntry) {
    if (id === firstId) return setSelection({})
    const [left, right] = photos.filter(
      (photo) => photo.id === id || photo.id === firstId
    )
    if (!left || !right) return setSelection({ firstId: id })
    setSelection(undefined)
    openPhotoCompare({ plantId: plant.id, left: left.id, right: right.id })
  }

  return (
    <>
      <View
        className={cx(COLUMN, 'flex-row flex-wrap items-center gap-x-3 pb-2')}
      >
        <View {...LIVE_REGION} className="max-w-full grow basis-24">
          <Text variant="small" tone={isSelecting ? 'ink' : 'muted'}>
            {isSelecting
              ? t(firstId ? 'photo.compare.oneMore' : 'photo.compare.selectTwo')
              : t('terms.photos', { count: photos.length })}
          </Text>
        </View>
        {canCompare && (
          <Button
            isCompact
            variant="tinted"
            icon={isSelecting ? 'close' : 'compare'}
            label={t(isSelecting ? 'common.cancel' : 'photo.compare.start')}
            onPress={() => setSelection(isSelecting ? undefined : {})}
          />
        )}
      </View>
      <View className="w-full max-w-column flex-1 self-center px-[13px]">
        <List
          data={photos}
          numColumns={3}
          keyExtractor={({ id }) => id}
          ListFooterComponent={DockSpace}
          renderItem={({ item }) => (
            <PhotoTile
              plant={plant}
              photo={item}
              isSelected={isSelecting ? item.id === firstId : undefined}
              onLongPress={() => select(item)}
              onPress={() =>
                isSelecting
                  ? select(item)
                  : openPhoto({ plantId: plant.id, entryId: item.id })
              }
            />
          )}
        />
      </View>
    </>
  )
}
