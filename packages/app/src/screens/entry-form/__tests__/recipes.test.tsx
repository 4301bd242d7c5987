import { loggedToday, wateredTent } from '@test/fixtures/watered-tent'
import { control, press, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const BLOOM = { product: 'Bloom', dosageMlPerL: 2 }
const CALMAG = { product: 'CalMag', dosageMlPerL: 0.5 }
const FEEDING = { type: 'feeding', ...BLOOM, moreDoses: [CALMAG] }
const RECIPE = {
  id: 'week-5',
  name: 'Week 5',
  doses: [BLOOM, CALMAG],
  updatedAt: '2026-04-01T09:00:00.000+02:00',
}

async function openFeeding(fields) {
  const app = await openApp({ diary: wateredTent(fields) })
  await startFeeding()
  return app
}

async function startFeeding() {
  await press('Water: Spring tent')
  await press('Feeding')
}

test('recent products, one tap each, are kept as a recipe', async () => {
  const app = await openFeeding({ watering: FEEDING })
  await press('Use Bloom, 2 ml/L')
  await press('Use CalMag, 0.5 ml/L')
  await press('Keep as recipe')
  await type('Name', 'Week 5')
  await press('Save')

  expect(control('Week 5')).toBeChecked()
  expect((await app.stored()).recipes).toMatchObject([
    { name: 'Week 5', doses: [BLOOM, CALMAG] },
  ])
})

test('a recipe says how much to measure, for the plants or a typed volume', async () => {
  await openFeeding({ recipes: [RECIPE] })
  await press('Week 5')
  await type('Amount per plant', '1500')
  expect(screen.getByLabelText('Water to mix')).toHaveDisplayValue('6')
  expect(screen.getByText('12 ml')).toBeOnTheScreen()

  await type('Water to mix', '7,5')
  expect(screen.getByText('15 ml')).toBeOnTheScreen()
  expect(screen.getByText('3.75 ml')).toBeOnTheScreen()
})

test('with gallons shown, the volume is in gallons', async () => {
  await openFeeding({
    recipes: [RECIPE],
    settings: { volumeUnit: 'gal', dosageUnit: 'perGal' },
  })
  await press('Week 5')
  await type('Water to mix', '2')
  expect(screen.getByText('15.14 ml')).toBeOnTheScreen()
})

test('editing and deleting a recipe leaves its entries as they were', async () => {
  const app = await openFeeding({ recipes: [RECIPE] })
  await press('Week 5')
  await press('Save')
  const before = await app.stored()
  expect(loggedToday(before)[0]).toEqual({ plantId: 'haze-1', ...FEEDING })

  await startFeeding()
  await press('Edit recipes')
  await press('Week 5')
  await type('Dosage', '3')
  await press('Save')
  expect((await app.stored()).recipes[0].doses[0].dosageMlPerL).toBe(3)

  await press('Edit recipes')
  await press('Week 5')
  await press('Delete recipe')
  expect(await app.stored()).toEqual({ ...before, recipes: [] })
  await press('Undo')
  expect(control('Week 5')).toBeOnTheScreen()
})

test('two recipes can’t share a name', async () => {
  const app = await openFeeding({ recipes: [RECIPE] })
  await press('Week 5')
  await type('Dosage', '3')
  await press('Keep as recipe')
  await type('Name', 'week 5 ')
  await press('Save')
  expect(screen.getByText('This name is already in use.')).toBeOnTheScreen()
  expect((await app.stored()).recipes).toEqual([RECIPE])
})
