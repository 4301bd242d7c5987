import { aDiary } from '@test/fixtures/records'
import { control, press, setAppState, type, wait } from '@test/screens/actions'
import { openApp } from '@test/screens/open-app'
import { screen } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import {
  authenticateAsync,
  getEnrolledLevelAsync,
} from 'expo-local-authentication'
import * as capture from 'expo-screen-capture'
import { Platform } from 'react-native'
import { pickDocument } from '@/services/files/pick-document'
import { DeviceOwnerCheck } from '@/services/lock/device-owner-check'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}))
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}))

const [hide, show] =
  Platform.OS === 'ios'
    ? [
        capture.enableAppSwitcherProtectionAsync,
        capture.disableAppSwitcherProtectionAsync,
      ]
    : [capture.preventScreenCaptureAsync, capture.allowScreenCaptureAsync]

/** What the app sees while a system screen stands in front of it. */
const COVERED = Platform.OS === 'ios' ? 'inactive' : 'background'

const answer = (success) => authenticateAsync.mockResolvedValue({ success })
const isLocked = () => screen.queryByText('Fanleaf is locked') !== null
const launch = (appLock, url) =>
  openApp({
    url,
    layer: DeviceOwnerCheck,
    diary: aDiary({ settings: { appLock } }),
  })

async function leaveAndReturn() {
  await setAppState('background')
  await setAppState('active')
}

async function visitPicker(meanwhile) {
  let close
  getDocumentAsync.mockReturnValue(
    new Promise((resolve) => {
      close = resolve
    })
  )
  const picking = pickDocument(new AbortController().signal)
  await meanwhile()
  close({ assets: null })
  await picking
  await setAppState('active')
}

beforeEach(() => {
  for (const mock of [hide, show, authenticateAsync]) mock.mockClear()
  getEnrolledLevelAsync.mockResolvedValue(1)
  answer(true)
})

test('turning the lock on asks once and hides the preview, until it is turned off', async () => {
  const app = await launch(false, '/settings')
  expect(hide).not.toHaveBeenCalled()
  await press('App lock')
  expect(control('App lock')).toBeChecked()
  expect(authenticateAsync).toHaveBeenCalledTimes(1)
  expect(hide).toHaveBeenCalledTimes(1)

  answer(false)
  await press('App lock')
  expect((await app.stored()).settings.appLock).toBe(true)
  answer(true)
  await press('App lock')
  expect((await app.stored()).settings.appLock).toBe(false)
  expect(show).toHaveBeenCalledTimes(1)
})

test('a device without a passcode cannot turn it on', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0)
  await launch(false, '/settings')
  await press('App lock')
  expect(
    screen.getByText('Set a passcode for this device first.')
  ).toBeOnTheScreen()
  expect(control('App lock')).not.toBeChecked()
})

test('a refused prompt leaves the diary out of reach, and does not come back by itself', async () => {
  let refuse
  authenticateAsync.mockReturnValue(
    new Promise((resolve) => {
      refuse = resolve
    })
  )
  await launch(true, '/')
  await setAppState(COVERED)
  refuse({ success: false })
  await setAppState('active')
  expect(isLocked()).toBe(true)
  expect(screen.queryByText('Your grows')).toBeNull()
  expect(authenticateAsync).toHaveBeenCalledTimes(1)

  answer(true)
  await press('Unlock')
  expect(screen.getByText('Your grows')).toBeOnTheScreen()
})

test('leaving locks, and a half-filled form is still there afterwards', async () => {
  await launch(true, '/grow/new')
  await type('Name', 'Cellar')
  answer(false)
  await leaveAndReturn()
  expect(isLocked()).toBe(true)

  answer(true)
  await leaveAndReturn()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cellar')
})

test('returning from a picker does not lock, unless it was left for long', async () => {
  await launch(true, '/')
  answer(false)
  await visitPicker(() => setAppState(COVERED))
  expect(isLocked()).toBe(false)

  await visitPicker(async () => {
    await setAppState('background')
    await wait(6 * 60_000)
  })
  expect(isLocked()).toBe(true)
})

test('removing the passcode does not lock the owner out', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0)
  answer(false)
  await launch(true, '/')
  expect(screen.getByText('Your grows')).toBeOnTheScreen()
})

test('the privacy page says where things are, and that exports are readable', async () => {
  await launch(false, '/settings')
  await press('Privacy and notices')
  expect(screen.getByText(/private storage on this phone/)).toBeOnTheScreen()
  expect(screen.getByText('Exported files are not encrypted')).toBeOnTheScreen()
})
