import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter } from 'react-native'

const CONTROL = /^(button|checkbox|link|menuitem|radio|switch|tab)$/

/** Lets that much time pass on the app's clock. */
export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Lets reads and writes finish, and those that their renders start in turn. */
export async function settle() {
  for (let round = 0; round < 5; round++) await wait(10)
}

/** The one control of that name which a screen reader can reach. */
export const control = (name) => screen.getByRole(CONTROL, { name })

/** Takes a control's name (a string or RegExp), or an element. */
export async function press(target) {
  await fireEvent.press(target.props ? target : control(target))
  await settle()
}

/** Replaces the text of the field with that label. */
export async function type(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
  await settle()
}

/** Android's Back button or gesture. */
export async function pressSystemBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await settle()
}

/** `'active'`, `'inactive'` or `'background'`. */
export async function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock
  const listening = calls.filter(
    ([event], index) =>
      event === 'change' && results[index].value.remove.mock.calls.length === 0
  )
  AppState.currentState = state
  await act(() => {
    for (const [, listener] of listening) listener(state)
  })
  await settle()
}

/** Two taps that both land before the screen redraws. */
export async function doubleTap(name) {
  const { onClick } = control(name).props
  await act(() => {
    onClick({ nativeEvent: {} })
    onClick({ nativeEvent: {} })
  })
  await settle()
}
