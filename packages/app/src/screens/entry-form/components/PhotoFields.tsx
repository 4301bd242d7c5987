import type { EntryDraft } from '@fanleaf/shared/entry/draft'
import { MAX_PHOTOS_AT_ONCE } from '@fanleaf/shared/photo/draft'
import { View } from 'react-native'
import { PhotoPreview } from '@/components/photo/PhotoPreview'
import { Button } from '@/components/ui/Button'
import { MomentField } from '@/components/ui/DateFields'
import { Field, FieldRow, HALF } from '@/components/ui/Field'
import { IconButton } from '@/components/ui/IconButton'
import type { Form } from '@/hooks/useForm'
import { useTranslation } from '@/i18n/useTranslation'
import { PhotoRefusal } from '@/screens/entry-form/components/PhotoRefusal'
import { useDraftPhotos } from '@/screens/entry-form/useDraftPhotos'
import { usePhotoPicking } from '@/screens/entry-form/usePhotoPicking'

const SOURCES = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'library', icon: 'photo-library' },
] as const

/** Stays mounted under every type of a new entry, so switching loses no photo. */
export function PhotoFields({ form }: { form: Form<EntryDraft> }) {
  const { t } = useTranslation()
  const { add, put, remove } = useDraftPhotos(form)
  const { pick, refusals } = usePhotoPicking(form, add)
  const { type, photos = [], isAddingPhotos } = form.draft
  if (type !== 'photo') return null
  const { error, ref } = form.field('photos')

  return (
    <>
      <Field
        ref={ref}
        label={t('photo.add')}
        error={
          error && t(isAddingPhotos ? 'photo.stillAdding' : 'photo.required')
        }
        hint={t(isAddingPhotos ? 'photo.adding' : 'photo.privacy')}
      >
        <FieldRow>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="outlined"
              icon={icon}
              label={t(`photo.${source}`)}
              disabled={isAddingPhotos || photos.length >= MAX_PHOTOS_AT_ONCE}
              className={HALF}
              onPress={() => pick(source)}
            />
          ))}
        </FieldRow>
      </Field>
      {refusals.map((refusal) => (
        <PhotoRefusal
          key={refusal.reason}
          {...refusal}
          onUseLibrary={() => pick('library')}
        />
      ))}
      {photos.map((photo, index) => (
        <View key={photo.name} className="gap-2">
          <PhotoPreview
            name={photo.name}
            className="h-[160px] items-end p-[8px]"
          >
            <IconButton
              icon="close"
              label={t('photo.remove', { number: index + 1 })}
              onPress={() => remove(photo)}
            />
          </PhotoPreview>
          <MomentField
            label={
              photos.length > 1
                ? t('photo.atOf', { number: index + 1 })
                : t('entry.at')
            }
            value={photo.at}
            {...form.field(photo.name)}
            onChange={(at) => put({ ...photo, at })}
          />
        </View>
      ))}
    </>
  )
}
