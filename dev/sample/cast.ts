import { LIGHTS_ON_HOUR } from './sensor-log'

/**
 * The sample's grows and plants. `age` is in days before today, and `phases`
 * in days after germination. `ph` and `ec` shift a plant's recent readings.
 */
export const CAST = [
  {
    grow: {
      id: 'tent',
      name: 'Main tent',
      medium: 'coco',
      photoperiod: '12/12',
      waterEveryDays: 3,
      lampWatts: 240,
      lightsOnMinute: LIGHTS_ON_HOUR * 60,
    },
    plants: [
      {
        id: 'haze-1',
        name: 'Haze 1',
        strainId: 's3629',
        strainName: 'Super Silver Haze',
        age: 68,
        phases: { vegetative: 14, flowering: 35 },
      },
      {
        id: 'haze-2',
        name: 'Haze 2',
        strainId: 's3629',
        strainName: 'Super Silver Haze',
        age: 68,
        phases: { vegetative: 15, flowering: 35 },
      },
      {
        id: 'northern',
        name: 'Northern',
        strainId: 's2565',
        strainName: 'Northern Lights',
        age: 66,
        phases: { vegetative: 13, flowering: 33 },
        flowerDaysPlanned: 56,
        ph: -0.8,
        ec: 0.6,
      },
    ],
  },
  {
    grow: {
      id: 'balcony',
      name: 'Balcony',
      location: 'outdoor',
      photoperiod: 'natural',
    },
    plants: [
      {
        id: 'auto',
        name: 'Little auto',
        strainId: 's2247',
        strainName: 'Lowryder',
        type: 'autoflower',
        age: 8,
        phases: {},
      },
    ],
  },
  {
    grow: {
      id: 'first-run',
      name: 'First run',
      photoperiod: '12/12',
      lampWatts: 150,
    },
    plants: [
      {
        id: 'widow',
        name: 'Widow',
        strainId: 's4031',
        strainName: 'White Widow',
        age: 126,
        phases: { vegetative: 14, flowering: 42, harvested: 102 },
        harvest: { wetG: 318, dryG: 74, rating: 4 },
      },
      {
        id: 'lights',
        name: 'Lights',
        strainId: 's2565',
        strainName: 'Northern Lights',
        age: 126,
        phases: { vegetative: 16, flowering: 42, harvested: 96 },
        harvest: { wetG: 262, dryG: 61.5, rating: 5 },
      },
    ],
  },
]
