import { aDiary, aGrow, aPlant } from '@test/fixtures/records'
import { press, type } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { pickDate } from '@test/screens/pick-date'
import { ScrollView, TextInput, View } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'

const { scrollTo, getInnerViewRef } = ScrollView.prototype
const diary = aDiary({
  grows: [aGrow()],
  plants: [aPlant(), aPlant({ id: 'kush', name: 'Kush' })],
})

/** Jest lays nothing out: the field with this label is put 700 pt down. */
async function expectSaveToScrollTo(label) {
  scrollTo.mockClear()
  getInnerViewRef.mockReturnValue({})
  View.prototype.measureLayout.mockImplementation(function (_content, report) {
    report(0, this.props.children[0].props.children === label ? 700 : 0)
  })
  await press('Save')
  expect(scrollTo.mock.calls).toEqual([[{ y: 692, animated: true }]])
}

async function startWatering() {
  await openApp({ diary, url: '/grow/tent' })
  await press('Water: Spring tent')
  await type('Amount per plant', '500')
}

describe('Save scrolls to', () => {
  test('a refused date, with the keyboard closed, each time', async () => {
    await openApp({ diary, url: '/plant/haze/diary' })
    await press('New entry')
    await type('Amount per plant', '500')
    await pickDate('Date and time', '2026-01-01T10:00')
    KeyboardController.dismiss.mockClear()
    await expectSaveToScrollTo('Date and time')
    expect(KeyboardController.dismiss).toHaveBeenCalled()
    await expectSaveToScrollTo('Date and time')
  })

  test('a refused date in a sheet', async () => {
    await openApp({ diary, url: '/plant/haze' })
    await press('Change phase')
    await pickDate('Date', '2026-01-01')
    await expectSaveToScrollTo('Date')
  })

  test('a choice left open, and a photo not yet taken', async () => {
    await startWatering()
    await press('All plants')
    await expectSaveToScrollTo('Plants')
    await press('All plants')
    await press('Photo')
    await expectSaveToScrollTo('Add photos')
  })

  test('a text field that kept the focus while it scrolled away', async () => {
    await openApp({ url: '/grow/new' })
    TextInput.prototype.isFocused.mockReturnValueOnce(true)
    await expectSaveToScrollTo('Name')
  })
})
