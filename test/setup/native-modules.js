jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)

// Android's dialogs. They close unanswered unless a test answers them.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${name}Picker`,
    () => ({ open: jest.fn(async () => ({ action: 'dismissedAction' })) })
  )
}
