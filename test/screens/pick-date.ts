import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker'
import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker'
import { fireEvent } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { control, press, settle } from './actions'

const androidDialogs = { date: dateDialog.open, time: timeDialog.open }

/** The iOS picker that is open under the field with that label, if any. */
const iosPicker = (label) =>
  control(label).parent.parent.queryAll(
    ({ type }) => type === 'RNDateTimePicker'
  )[0]

const joined = (day, time) =>
  new Date(day).setHours(time.getHours(), time.getMinutes(), 0, 0)

// As on a phone, each dialog changes only its own half of the value.
async function answerDialogs(label, picked) {
  androidDialogs.date.mockImplementation(async ({ value }) => ({
    action: 'dateSetAction',
    timestamp: joined(picked, new Date(value)),
  }))
  androidDialogs.time.mockImplementation(async ({ value }) => ({
    action: 'timeSetAction',
    timestamp: joined(value, picked),
  }))
  await press(label)
  for (const dialog of Object.values(androidDialogs))
    dialog.mockResolvedValue({ action: 'dismissedAction' })
}

/**
 * Sets a date or time field through the platform's own picker. `when` is
 * `'2026-03-01'` or `'2026-03-01T08:30'`, in device time.
 */
export async function pickDate(label, when) {
  const picked = new Date(when.includes('T') ? when : `${when}T12:00`)
  if (Platform.OS === 'android') return answerDialogs(label, picked)
  if (!iosPicker(label)) await press(label)
  await fireEvent(iosPicker(label), 'change', {
    nativeEvent: { timestamp: picked.getTime() },
  })
  await settle()
}

/** Opens a field's picker, leaves it unanswered, and gives where it ends. */
export async function latestPickable(label) {
  await press(label)
  const { maximumDate } =
    Platform.OS === 'ios'
      ? iosPicker(label).props
      : androidDialogs.date.mock.lastCall[0]
  return new Date(maximumDate)
}
