import { dayAt, shiftDay } from '@fanleaf/shared/calendar/day'
import { momentAt } from '@fanleaf/shared/calendar/moment'

const CALMAG = { product: 'CalMag', dosageMlPerL: 0.5 }

/** The sample's recipes and to-dos. */
export function sampleChores(now) {
  const updatedAt = momentAt(now)
  const recipe = (id, name, product) => ({
    id,
    name,
    doses: [{ product, dosageMlPerL: 2 }, CALMAG],
    updatedAt,
  })
  const todo = (id, growId, title, inDays) => ({
    id,
    growId,
    title,
    due: shiftDay(dayAt(now), inDays),
    updatedAt,
  })
  return {
    recipes: [
      recipe('veg', 'Veg mix', 'Grow'),
      recipe('bloom', 'Bloom mix', 'Bloom'),
    ],
    todos: [
      todo('repot', 'balcony', 'Repot', 2),
      todo('meter', 'tent', 'Calibrate the pH meter', 9),
    ],
  }
}
