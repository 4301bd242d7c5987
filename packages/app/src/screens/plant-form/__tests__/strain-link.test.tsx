import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { control, press, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const openForm = (url = '/grow/tent/new-plant', plants = []) =>
  openApp({ diary: aDiary({ grows: [aGrow()], plants }), url })

async function pick(name) {
  await press(/^(Choose a strain|Strain, )/)
  await type('Search strains', name)
  await press(new RegExp(`^${name},`))
}

test('a picked strain prefills the half-filled form', async () => {
  const app = await openForm()
  await type('Name', 'Back left')
  await pick('Lowryder')
  await press('Save')
  expect((await app.stored()).plants).toMatchObject([
    {
      name: 'Back left',
      strainId: 'lowryder',
      strainName: 'Lowryder',
      type: 'autoflower',
      autoTotalDays: 58,
    },
  ])
})

test('it overwrites neither typed days nor a chosen type', async () => {
  await openForm()
  await press('Photoperiod')
  await type('Expected flower days', '66')
  await pick('Super Silver Haze')
  await pick('Lowryder')
  expect(control('Photoperiod')).toBeChecked()
  expect(screen.getByLabelText('Expected flower days')).toHaveDisplayValue('66')
})

test('a missing strain is added without leaving the form', async () => {
  const app = await openForm()
  await type('Name', 'Back left')
  await press('Choose a strain')
  await type('Search strains', 'Bag seed')
  await press('Add “Bag seed” as your own')
  await type('Expected flower days', '77')
  await press('Save')
  await press('Save')

  const { plants, ownStrains } = await app.stored()
  expect(plants).toMatchObject([
    {
      name: 'Back left',
      strainId: ownStrains[0].id,
      strainName: 'Bag seed',
      flowerDaysPlanned: 77,
    },
  ])
})

test('removing the link keeps a saved plant’s plan', async () => {
  const plant = aPlant({
    strainId: 'ak',
    strainName: 'AK-47',
    flowerDaysPlanned: 58,
  })
  const app = await openForm('/edit-plant/haze', [plant])
  await press('Remove strain')
  await press('Save')
  expect((await app.stored()).plants).toEqual([
    aPlant({ flowerDaysPlanned: 58, updatedAt: expect.any(String) }),
  ])
})
