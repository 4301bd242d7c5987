import { finishedDiary } from '@test/fixtures/runs'
import { press, type } from '@test/screens/actions'
import { expectAbsent, expectShown } from '@test/screens/expectations'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const plants = finishedDiary().plants.map((plant) => ({
  ...plant,
  strainId: 'northern',
  strainName: 'Northern Lights',
}))
const open = (url) =>
  openApp({ url, now: '2026-08-01T12:00', diary: finishedDiary({ plants }) })

test('a strain shows the means of the grower’s harvests', async () => {
  await open('/strain/northern')
  expectShown(
    'Your results',
    '70 days',
    'Mean of 2 plants',
    '90 g',
    'From 1 plant'
  )
})

test('the plant form suggests the grower’s days ahead of the catalogue’s', async () => {
  async function daysAfterPicking(name) {
    await press(/^(Choose a strain|Strain, )/)
    await type('Search strains', name)
    await press(new RegExp(`^${name},`))
    return screen.getByLabelText('Expected flower days')
  }
  await open('/grow/tent/new-plant')
  expect(await daysAfterPicking('Northern Lights')).toHaveDisplayValue('70')
  expectShown('Your 2 plants of this strain flowered for 70 days on average.')
  expect(await daysAfterPicking('Amnesia Haze')).toHaveDisplayValue('80')
  expectAbsent(/of this strain/)
})
