import { press } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { act, screen } from '@testing-library/react-native'

// The real one, which overwrites the native text wherever `value` differs.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput')

const mockCommands = []
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: (_view, ...command) => mockCommands.push(command),
}))

test('a keystroke in a sheet is left as the keyboard wrote it', async () => {
  await openApp({ url: '/strains' })
  await press('THC')
  mockCommands.length = 0
  const field = () => screen.getByLabelText('Minimum')

  await act(() =>
    field().props.onChange({ nativeEvent: { text: '2', eventCount: 1 } })
  )

  expect(field().props.text).toBe('2')
  expect(mockCommands).toEqual([])
})
