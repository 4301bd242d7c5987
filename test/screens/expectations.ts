import { screen } from '@testing-library/react-native'

/** Each text is on the screen in front, once or more. */
export function expectShown(...texts) {
  for (const text of texts)
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen()
}

export function expectAbsent(...texts) {
  for (const text of texts) expect(screen.queryAllByText(text)).toHaveLength(0)
}
