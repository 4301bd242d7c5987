import { aDiary, aGrow, anEntry, aPlant } from '@test/fixtures/records'
import { expect, test } from './support/app'

test('a diary that shrinks while it is measured throws nothing', async ({
  app,
}) => {
  const entries = Array.from({ length: 90 }, (_, at) =>
    anEntry({
      note:
        at % 3 ? 'Plain water' : 'Bloom booster '.repeat(1 + (at % 7)).trim(),
    })
  )
  await app.open({
    diary: aDiary({ grows: [aGrow()], plants: [aPlant()], entries }),
    url: '/plant/haze/diary',
  })
  const search = app.field('Search notes and products')
  for (let round = 0; round < 5; round++) {
    await search.pressSequentially('blzz')
    await search.clear()
    await expect(app.text('Plain water').first()).toBeAttached()
  }
})
