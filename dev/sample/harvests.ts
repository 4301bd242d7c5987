import { shiftDay } from '@fanleaf/shared/calendar/day'
import { aPlant } from '@test/fixtures/records'

const NOTES = {
  widow: 'Dense and peppery. Next time, one more week of veg.',
  lights: 'Sweet pine, and no trouble all run.',
}

/** Puts the finished run into jars, and adds the plant of it that was male. */
export function withSampleHarvests(diary) {
  const { growId, germinationDate, strainId, strainName } = diary.plants.find(
    (plant) => plant.harvestedAt
  )
  const day = (days) => shiftDay(germinationDate, days)
  const male = aPlant({
    id: 'widow-2',
    name: 'Widow 2',
    growId,
    strainId,
    strainName,
    germinationDate,
    since: { vegetative: day(14), flowering: day(42) },
    ended: {
      date: day(53),
      reason: 'male',
      note: 'Pollen sacs at the top nodes.',
    },
  })
  const curing = (plant) => ({
    ...plant,
    harvest: {
      ...plant.harvest,
      dryingFrom: plant.harvestedAt,
      curingFrom: shiftDay(plant.harvestedAt, 10),
      note: NOTES[plant.id],
    },
  })
  return {
    ...diary,
    plants: [
      ...diary.plants.map((plant) =>
        plant.harvestedAt ? curing(plant) : plant
      ),
      male,
    ],
  }
}
