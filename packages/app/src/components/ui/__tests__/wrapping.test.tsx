import { wateredTent } from '@test/fixtures/watered-tent'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'
import { PixelRatio, StyleSheet } from 'react-native'

const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {}

const stylesWithBasis = () =>
  screen.root.queryAll((view) => styleOf(view).flexBasis > 0).map(styleOf)

test('fields that share a row ask for more room as the text grows', async () => {
  const scale = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.5)
  await openApp({ url: '/targets' })
  expect(new Set(stylesWithBasis().map((style) => style.flexBasis))).toEqual(
    // A field, and the outline inside it.
    new Set([128 * 1.5, 96 * 1.5])
  )
  scale.mockRestore()
})

// Yoga drops the basis of a row's only child that both grows and shrinks.
test.each([
  '/grow/tent',
  '/plant/haze-1',
  '/plant/haze-1/diary',
  '/summary/haze-1',
])('the rows of %s wrap instead of squeezing their text', async (url) => {
  await openApp({ diary: wateredTent(), url })
  expect(stylesWithBasis()).not.toHaveLength(0)
  for (const { flexShrink, maxWidth } of stylesWithBasis())
    expect({ flexShrink, maxWidth }).toEqual({ maxWidth: '100%' })
})
