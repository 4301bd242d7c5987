import { midnightOf, shiftDay } from '@fanleaf/shared/calendar/day'
import { momentAt } from '@fanleaf/shared/calendar/moment'
import { round } from '@fanleaf/shared/common/round'
import { growDayOn, phaseOn } from '@fanleaf/shared/plant/history'
import { dliOf, vpdOf } from '@fanleaf/shared/reading/formulas'
import { anEntry } from '@test/fixtures/records'

const USUAL = {
  seedling: {
    tempC: 22.5,
    rhPct: 73,
    ppfd: 220,
    lightHours: 18,
    amountMl: 150,
    ec: 0.6,
  },
  vegetative: {
    tempC: 24.5,
    rhPct: 65,
    ppfd: 480,
    lightHours: 18,
    amountMl: 800,
    ec: 1.2,
    product: 'Grow',
  },
  flowering: {
    tempC: 23.6,
    rhPct: 52,
    ppfd: 750,
    lightHours: 12,
    amountMl: 1500,
    ec: 1.7,
    product: 'Bloom',
  },
}

const CARE = {
  16: { careKind: 'repotting', note: 'Into the 11 litre fabric pot.' },
  24: { careKind: 'training', note: 'Tied down the four main branches.' },
  55: {
    careKind: 'defoliation',
    note: 'Took six fan leaves off the lower third.',
  },
}

/** What was logged for a plant on one day, as pairs of hour and content. */
function logOf(plant, day, daysAgo, { medium, ph = 0, ec = 0 }) {
  const usual = USUAL[phaseOn(plant, day)]
  const sway = Math.cos(daysAgo / 3) * 0.7 + Math.sin(daysAgo * 1.7) * 0.4
  const drift = Math.max(0, 1 - daysAgo / 18)
  const tempC = round(usual.tempC + sway * 1.4, 1)
  const rhPct = Math.round(usual.rhPct - sway * 2)
  const ppfd = Math.round(usual.ppfd * (1 - sway * 0.06))
  const { lightHours, amountMl, product } = usual
  const water = {
    amountMl,
    ph: round((medium === 'soil' ? 6.5 : 6) + sway * 0.3 + ph * drift, 1),
    ec: round(usual.ec * (1 + sway * 0.12) + ec * drift, 1),
    ...(medium === 'coco' &&
      product && {
        runoffPh: round(6.3 + sway * 0.15 + ph * drift, 1),
        runoffEc: round(usual.ec * 1.25 + sway * 0.1 + 1.5 * ec * drift, 1),
      }),
    ...(product && daysAgo % 6 === 3
      ? {
          type: 'feeding',
          product,
          dosageMlPerL: 2,
          moreDoses: [{ product: 'CalMag', dosageMlPerL: 0.5 }],
        }
      : { type: 'watering' }),
  }
  const care = CARE[growDayOn(plant, day)]

  return [
    daysAgo % 2 === 0 && [
      8,
      { type: 'climate', tempC, rhPct, vpdKpa: vpdOf(tempC, rhPct) },
    ],
    daysAgo % 7 === 2 && [
      17,
      { type: 'light', ppfd, lightHours, dli: dliOf(ppfd, lightHours) },
    ],
    care && [18, { type: 'care', ...care }],
    daysAgo % 3 === 0 && daysAgo > 0 && [19, water],
  ].filter(Boolean)
}

export function sampleEntries(plant, traits, today, now) {
  return Array.from({ length: growDayOn(plant, today) }, (_, daysAgo) => {
    const day = shiftDay(today, -daysAgo)
    if (day > plant.harvestedAt) return []
    return logOf(plant, day, daysAgo, traits).map(([hour, content]) => {
      const at = momentAt(
        new Date(
          Math.min(now, midnightOf(day).setHours(hour, (daysAgo * 7 + 10) % 60))
        )
      )
      return anEntry({
        plantId: plant.id,
        growId: plant.growId,
        at,
        updatedAt: at,
        ...content,
      })
    })
  }).flat()
}
