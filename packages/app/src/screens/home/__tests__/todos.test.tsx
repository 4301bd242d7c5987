import { aDiary, aGrow } from '@test/fixtures/records'
import { control, press, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'

const withTodos = (dues = {}) =>
  aDiary({
    grows: [aGrow()],
    todos: Object.entries(dues).map(([title, due]) => ({
      id: title,
      growId: 'tent',
      title,
      due,
      updatedAt: '2026-04-01T09:00:00.000+02:00',
    })),
  })

test('a to-do added in a grow shows on Home', async () => {
  const app = await openApp({ diary: withTodos() })
  await press('Spring tent')
  await press('Add to-do')
  await press('Save')
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen()
  await type('What to do', ' Repot ')
  await press('Tomorrow')
  await press('Save')
  await press('Back')

  expect(screen.getByText('Tomorrow · Spring tent')).toBeOnTheScreen()
  expect((await app.stored()).todos).toMatchObject([
    { growId: 'tent', title: 'Repot', due: '2026-04-11' },
  ])
})

test('Home lists the overdue and the coming week, earliest first', async () => {
  await openApp({
    diary: withTodos({
      Flush: '2026-04-17',
      Net: '2026-04-16',
      Repot: '2026-04-08',
    }),
  })
  expect(screen.getAllByRole('checkbox')).toEqual([
    control('Repot'),
    control('Net'),
  ])
  expect(screen.getByText('Overdue 2 days · Spring tent')).toBeOnTheScreen()
})

test('a ticked to-do comes back by Undo, or from its grow', async () => {
  const app = await openApp({ diary: withTodos({ Repot: '2026-04-10' }) })
  await press('Repot')
  expect(screen.queryByText('Repot')).toBeNull()
  await press('Undo')
  await press('Repot')
  expect((await app.stored()).todos[0].doneAt).toMatch(/^2026-04-10/)

  await press('Spring tent')
  await press('Show 1 done')
  await press('Repot')
  expect((await app.stored()).todos[0]).not.toHaveProperty('doneAt')
})

test('a to-do is edited and deleted', async () => {
  const app = await openApp({ diary: withTodos({ Repot: '2026-04-08' }) })
  await press('Edit Repot')
  await type('What to do', 'Top')
  await press('Save')
  await press('Edit Top')
  await press('Delete to-do')
  expect((await app.stored()).todos).toEqual([])
  await press('Undo')
  expect((await app.stored()).todos).toMatchObject([
    { title: 'Top', due: '2026-04-08' },
  ])
})
