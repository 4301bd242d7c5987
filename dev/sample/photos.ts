import { dayAt, daysBetween, shiftDay } from '@fanleaf/shared/calendar/day'
import { momentAt } from '@fanleaf/shared/calendar/moment'
import {
  growDayOn,
  lastDayOf,
  startOfPhase,
} from '@fanleaf/shared/plant/history'
import { aPhoto, filesOf } from '@test/fixtures/photos'
import { drawPlant } from './draw-plant'

const EVERY_DAYS = 5

/** Adds a picture of each plant every few days, and gives their files. */
export function withSamplePhotos(diary, now) {
  const files = {}
  const entries = [...diary.entries]

  for (const [seed, plant] of diary.plants.entries()) {
    const { location } = diary.grows.find(({ id }) => id === plant.growId)
    const flowering = startOfPhase(plant, 'flowering')
    const last = lastDayOf(plant) ?? shiftDay(dayAt(now), -1)
    for (let day = 3; day <= growDayOn(plant, last); day += EVERY_DAYS) {
      const date = shiftDay(plant.germinationDate, day - 1)
      const photo = aPhoto(`${plant.id}-day-${day}`, {
        plantId: plant.id,
        growId: plant.growId,
        at: momentAt(new Date(`${date}T18:20`)),
      })
      entries.push(photo)
      const picture = drawPlant({
        seed,
        day,
        flowerDays: flowering ? daysBetween(flowering, date) : 0,
        isOutdoor: location === 'outdoor',
      })
      Object.assign(files, filesOf([photo], picture))
    }
  }
  return { diary: { ...diary, entries }, files }
}
