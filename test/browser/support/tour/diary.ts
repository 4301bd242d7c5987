import { momentAt } from '@fanleaf/shared/calendar/moment'
import { aPhoto, filesOf } from '@test/fixtures/photos'
import { aGrow, aPlant } from '@test/fixtures/records'
import { sampleDiary } from '../../../../dev/sample/diary'
import { withSampleHarvests } from '../../../../dev/sample/harvests'

export const NOW = new Date('2026-05-08T12:00+02:00')

const spaced = (start) =>
  `${start} hinten links unter der großen Lampe neben dem Kellerfenster`
    .slice(0, 59)
    .padEnd(60, 'e')
const unbroken = (start) => start.padEnd(60, 'sommerwiesenblume')

/** By id. Each has 60 characters. */
export const NAMES = {
  tent: spaced('Zelt'),
  balcony: unbroken('Balkon'),
  'first-run': unbroken('Anfang'),
  attic: spaced('Speicher'),
  'haze-1': unbroken('Haze'),
  northern: spaced('Northern'),
  young: spaced('Jung'),
  widow: spaced('Widow'),
  'widow-2': unbroken('Pollen'),
  own: unbroken('Kreuzung'),
  bloom: unbroken('Blüte'),
  repot: unbroken('Umtopfen'),
  meter: spaced('Messgerät'),
  Canopy: unbroken('Fühler'),
}

const named = (records, key = 'name') =>
  records.map((one) => ({ ...one, [key]: NAMES[one.id] ?? one[key] }))

const sample = withSampleHarvests(sampleDiary(NOW))

const photos = sample.plants
  .filter(({ id }) => id === 'haze-1' || id === 'widow')
  .flatMap(({ id, growId, phaseChanges }) =>
    phaseChanges.map(({ phase, date }) =>
      aPhoto(`${id}-${phase}`, {
        plantId: id,
        growId,
        at: momentAt(new Date(`${date}T12:00`)),
        note: spaced('Blätter'),
      })
    )
  )

const young = aPlant({
  id: 'young',
  germinationDate: '2026-04-01',
  since: { vegetative: '2026-04-15' },
  strainId: 'own',
  strainName: NAMES.own,
  moves: [
    {
      date: '2026-04-20',
      fromGrowId: 'balcony',
      fromGrowName: NAMES.balcony,
      fromMedium: 'soil',
    },
  ],
})

export const PHOTO_PATHS = Object.keys(filesOf(photos))

/** The sample diary, with long names and with all that makes a notice show. */
export const DIARY = {
  ...sample,
  settings: {
    ...sample.settings,
    lastFullBackupAt: '2026-01-05T09:00:00.000+01:00',
  },
  grows: named([...sample.grows, aGrow({ id: 'attic' })]).map((grow) =>
    grow.id === 'tent' ? { ...grow, photoperiod: '18/6' } : grow
  ),
  plants: named([...sample.plants, young]),
  entries: [...sample.entries, ...photos],
  ownStrains: named(sample.ownStrains),
  recipes: named(sample.recipes),
  todos: named(sample.todos, 'title'),
  sensorImports: named(sample.sensorImports, 'sensor'),
}
