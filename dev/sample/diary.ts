import { dayAt, shiftDay } from '@fanleaf/shared/calendar/day'
import { momentAt } from '@fanleaf/shared/calendar/moment'
import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { CAST } from './cast'
import { sampleChores } from './chores'
import { sampleEntries } from './entries'
import { sampleSensorLog } from './sensor-log'
import { SAMPLE_STRAINS } from './strains'

/** A diary whose newest entries are from `now`. */
export function sampleDiary(now) {
  const today = dayAt(now)
  const grows = CAST.map(({ grow }) => aGrow(grow))
  const runs = grows.flatMap((grow, index) =>
    CAST[index].plants.map(({ age, phases, ph, ec, ...fields }) => {
      const germinationDate = shiftDay(today, -age)
      const since = Object.fromEntries(
        Object.entries(phases).map(([phase, days]) => [
          phase,
          shiftDay(germinationDate, days),
        ])
      )
      const plant = aPlant({
        ...fields,
        growId: grow.id,
        germinationDate,
        since,
      })
      return {
        plant,
        entries: sampleEntries(
          plant,
          { medium: grow.medium, ph, ec },
          today,
          now
        ),
      }
    })
  )

  return aDiary({
    settings: { lastFullBackupAt: momentAt(now) },
    ...SAMPLE_STRAINS,
    ...sampleChores(now),
    grows,
    ...sampleSensorLog(today),
    plants: runs.map(({ plant }) => plant),
    entries: runs.flatMap(({ entries }) => entries),
  })
}
