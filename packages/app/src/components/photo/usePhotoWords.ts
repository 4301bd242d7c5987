import { dayOf } from '@fanleaf/shared/calendar/moment'
import type { PhotoEntry } from '@fanleaf/shared/photo/entry'
import { growDayOn, phaseOn } from '@fanleaf/shared/plant/history'
import type { Plant } from '@fanleaf/shared/plant/schema'
import { useFormat } from '@/i18n/LocaleContext'
import { useTranslation } from '@/i18n/useTranslation'
import { spoken } from '@/utils/join'

export function usePhotoWords(plant: Plant, photo: PhotoEntry) {
  const { t } = useTranslation()
  const format = useFormat()
  const taken = dayOf(photo.at)
  const day = t('plant.day', { day: growDayOn(plant, taken) })
  const date = format.day(taken)
  const time = format.time(photo.at)
  return {
    day,
    date,
    time,
    phase: t(`terms.phase.${phaseOn(plant, taken)}`),
    label: spoken(t('terms.entryType.photo'), day, date, time),
  }
}
