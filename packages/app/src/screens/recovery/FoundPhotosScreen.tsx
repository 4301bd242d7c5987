import type { Plant } from '@fanleaf/shared/plant/schema'
import { useState } from 'react'
import { View } from 'react-native'
import { Header } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import {
  COLUMN,
  Footer,
  Screen,
  ScreenScroll,
} from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { List } from '@/components/ui/List'
import { MenuSheet } from '@/components/ui/Menu'
import { Aside, Notice } from '@/components/ui/Notice'
import { useCommand } from '@/hooks/useCommand'
import { useDeletion } from '@/hooks/useDeletion'
import { useFoundPhotos } from '@/hooks/useFoundPhotos'
import { useOutline } from '@/hooks/useOutline'
import { useTranslation } from '@/i18n/useTranslation'
import { FoundPhoto } from '@/screens/recovery/components/FoundPhoto'
import { addFoundPhotos } from '@/services/recovery/add-found-photos'
import { deleteFoundPhotos } from '@/services/recovery/delete-found-photos'
import { goBack } from '@/utils/go-back'
import { cx } from '@/utils/join'
import { notifyDone } from '@/utils/notify'

export function FoundPhotosScreen() {
  const { t } = useTranslation()
  const { grows, plants } = useOutline()
  const found = useFoundPhotos()
  const [names, setNames] = useState<ReadonlySet<string>>(new Set())
  const [isAsking, setAsking] = useState(false)
  const photos = found.data ?? []
  const chosen = photos.filter(({ name }) => names.has(name))
  const count = chosen.length
  const isAll = count === photos.length

  const add = useCommand((plant: Plant) => addFoundPhotos(chosen, plant), {
    onDone: () => notifyDone(t('recovery.found.added')),
  })
  const ask = useDeletion(deleteFoundPhotos)
  const askToDelete = () =>
    ask([...names], {
      title: t('recovery.found.deleteTitle', { count }),
      message: t('recovery.found.deleteMessage'),
    })
  const toggle = (name: string) => {
    const next = new Set(names)
    if (!next.delete(name)) next.add(name)
    setNames(next)
  }
  const toggleAll = (
    <IconButton
      icon={isAll ? 'remove-done' : 'done-all'}
      label={t(isAll ? 'recovery.found.none' : 'recovery.found.all')}
      onPress={() =>
        setNames(new Set(isAll ? [] : photos.map(({ name }) => name)))
      }
    />
  )

  return (
    <Screen>
      <Header
        title={t('recovery.found.title')}
        action={photos.length > 0 && toggleAll}
      />
      <Loaded query={found}>
        {() =>
          photos.length === 0 ? (
            <ScreenScroll>
              <Notice
                icon="check"
                title={t('recovery.found.empty')}
                message={t('recovery.found.emptyMessage')}
              >
                <Button label={t('common.done')} onPress={goBack} />
              </Notice>
            </ScreenScroll>
          ) : (
            <View className={cx(COLUMN, 'flex-1')}>
              <List
                data={photos}
                numColumns={2}
                keyExtractor={({ name }) => name}
                ListHeaderComponent={
                  <View className="pb-2">
                    <Aside text={t('recovery.found.explanation')} />
                  </View>
                }
                renderItem={({ item }) => (
                  <FoundPhoto
                    photo={item}
                    isChosen={names.has(item.name)}
                    onPress={() => toggle(item.name)}
                  />
                )}
              />
            </View>
          )
        }
      </Loaded>
      {count > 0 && (
        <Footer>
          <Button
            label={t(
              plants.length > 0
                ? 'recovery.found.add'
                : 'recovery.found.needsPlant'
            )}
            disabled={add.isPending || plants.length === 0}
            onPress={() => setAsking(true)}
          />
          <Button
            variant="danger"
            label={t('common.delete')}
            onPress={askToDelete}
          />
        </Footer>
      )}
      {isAsking && (
        <MenuSheet
          title={t('recovery.found.add')}
          onClose={() => setAsking(false)}
          items={[...plants].reverse().map((plant) => ({
            id: plant.id,
            icon: 'eco',
            label: plant.name,
            detail: grows.find(({ id }) => id === plant.growId)?.name,
            onPress: () => add.mutate(plant),
          }))}
        />
      )}
    </Screen>
  )
}
