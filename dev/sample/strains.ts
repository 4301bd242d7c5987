import { aFavorite, anOwnStrain, aStrainNote } from '@test/fixtures/strains'

export const SAMPLE_STRAINS = {
  favorites: ['s0137', 's0484', 's2565', 's3629'].map(aFavorite),
  strainNotes: [
    aStrainNote('s2565', {
      rating: 5,
      note: 'Stays short and hardly smells. Ready a few days early.',
    }),
  ],
  ownStrains: [anOwnStrain({ floweringDays: 60, effects: ['calm'] })],
}
