import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import plist from '@expo/plist'
import { AndroidConfig, XML } from 'expo/config-plugins'
import { beforeAll, describe, expect, it } from 'vitest'
import { PALETTES } from '@/theme/tokens'
import { mergedPermissions } from './merged-permissions'
import { linkedAndroidLibraries, prebuildInto } from './native-project'

/** Any other permission that a library brings belongs in app.json's blockedPermissions. */
const USED_PERMISSIONS = [
  'CAMERA',
  // expo-screen-capture, which hides the app-switcher preview, registers a
  // callback as it loads. Android 14 throws if this permission is missing.
  'DETECT_SCREEN_CAPTURE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  // The image picker refuses to open the camera without it up to Android 9.
  'WRITE_EXTERNAL_STORAGE',
]
const PURPOSES = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
]

let scratch: string
let libraries: string[]

beforeAll(() => {
  scratch = mkdtempSync(join(tmpdir(), 'fanleaf-prebuild-'))
  return () => rmSync(scratch, { recursive: true })
})

beforeAll(async () => {
  await prebuildInto(scratch)
  libraries = await linkedAndroidLibraries()
}, 240_000)

const text = (path) => readFileSync(join(scratch, path), 'utf8')

describe('the Android project', () => {
  const xml = (path): Promise<any> =>
    XML.parseXMLAsync(text(`android/app/src/main/${path}`))
  const manifest = async () => (await xml('AndroidManifest.xml')).manifest
  const attributes = (elements) => elements.map(({ $ }) => $)
  const permissions = (buildType, ...extra) =>
    mergedPermissions(
      [join(scratch, 'android/app'), ...libraries, ...extra],
      buildType
    )

  it('releases with exactly the permissions that the app uses', async () => {
    expect(Object.keys(await permissions('release')).sort()).toEqual(
      USED_PERMISSIONS
    )
  })

  it('would show a permission that a new library brings', async () => {
    const library = join(scratch, 'new-library')
    mkdirSync(join(library, 'src/main'), { recursive: true })
    writeFileSync(
      join(library, 'src/main/AndroidManifest.xml'),
      `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
        <uses-permission android:name="android.permission.READ_CONTACTS"/>
        <uses-permission android:name="android.permission.RECORD_AUDIO"/>
      </manifest>`
    )
    const merged = await permissions('release', library)
    expect(merged).toHaveProperty('READ_CONTACTS')
    expect(merged).not.toHaveProperty('RECORD_AUDIO')
  })

  it.each(['debug', 'debugOptimized'])(
    'lets %s builds reach Metro',
    async (type) => {
      expect(await permissions(type)).toHaveProperty('INTERNET')
    }
  )

  it('asks for shared storage only up to Android 9', async () => {
    expect((await permissions('release')).WRITE_EXTERNAL_STORAGE).toMatchObject(
      {
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      }
    )
  })

  it('installs on a device without a camera', async () => {
    expect(attributes((await manifest())['uses-feature'])).toContainEqual({
      'android:name': 'android.hardware.camera',
      'android:required': 'false',
    })
  })

  it('stays out of cloud backup and keeps phone-to-phone transfer', async () => {
    expect((await manifest()).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    const { 'data-extraction-rules': rules } = await xml(
      'res/xml/data_extraction_rules.xml'
    )
    const [cloud] = rules['cloud-backup']
    expect(cloud.include).toBeUndefined()
    for (const domain of [
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]) {
      expect(attributes(cloud.exclude)).toContainEqual({ domain, path: '.' })
    }
    expect(rules['device-transfer']).toEqual([''])
  })

  it("raises AsyncStorage's cap", () => {
    expect(text('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m
    )
  })

  it('takes no over-the-air updates', async () => {
    expect(
      attributes((await manifest()).application[0]['meta-data'])
    ).toContainEqual({
      'android:name': 'expo.modules.updates.ENABLED',
      'android:value': 'false',
    })
  })

  it.each([
    ['values', PALETTES.light],
    ['values-night', PALETTES.dark],
  ])("has the theme's colours in %s", async (folder, palette) => {
    const colors = await xml(`res/${folder}/colors.xml`)
    expect(AndroidConfig.Colors.getColorsAsObject(colors)).toMatchObject({
      splashscreen_background: palette.page,
      colorAccent: palette.accent,
    })
  })

  it('has an adaptive icon that launchers can tint', async () => {
    const icon = await xml('res/mipmap-anydpi-v26/ic_launcher.xml')
    expect(icon['adaptive-icon']).toHaveProperty('foreground')
    expect(icon['adaptive-icon']).toHaveProperty('monochrome')
  })
})

describe('the iOS project', () => {
  const source = (path) => text(`ios/Fanleaf/${path}`)
  const properties = (path) => plist.parse(source(path))
  const purposesIn = (language) => {
    const strings = source(`Supporting/${language}.lproj/InfoPlist.strings`)
    const lines = [...strings.matchAll(/^"(\w+)" = "(.+)";$/gm)]
    return Object.fromEntries(lines.map(([, key, value]) => [key, value]))
  }

  it('excludes Documents from iCloud backup before React Native starts', () => {
    const [, launch] = source('AppDelegate.swift').match(
      /didFinishLaunchingWithOptions(.+?)ExpoReactNativeFactory\(/s
    )!
    expect(launch).toMatch(
      /\.documentDirectory.+isExcludedFromBackup = true.+documents\.setResourceValues/s
    )
  })

  it("excludes AsyncStorage's folder from iCloud backup", () => {
    expect(properties('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true)
  })

  it('opens the diary to neither Files, iCloud nor background work', () => {
    const info = properties('Info.plist')
    expect(info.UIFileSharingEnabled).toBeUndefined()
    expect(info.UIBackgroundModes).toBeUndefined()
    expect(properties('Fanleaf.entitlements')).toEqual({})
  })

  it('states a purpose for the camera, photos and Face ID, and no more', () => {
    const keys = Object.keys(properties('Info.plist'))
    expect(
      keys.filter((key) => key.endsWith('UsageDescription')).sort()
    ).toEqual(PURPOSES)
  })

  it.each(PURPOSES)('words %s in English and German', (purpose) => {
    const info = properties('Info.plist')
    expect(info.CFBundleLocalizations).toEqual(['en', 'de'])
    expect(purposesIn('en')[purpose]).toBe(info[purpose])
    expect(purposesIn('de')[purpose]).toContain('Tagebuch')
  })

  it('declares no tracking and no collected data', () => {
    const privacy = properties('PrivacyInfo.xcprivacy')
    expect(privacy).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    })
    expect(
      privacy.NSPrivacyAccessedAPITypes.map(
        (api) => api.NSPrivacyAccessedAPIType
      )
    ).toEqual(
      ['UserDefaults', 'FileTimestamp', 'DiskSpace', 'SystemBootTime'].map(
        (name) => `NSPrivacyAccessedAPICategory${name}`
      )
    )
  })

  it('takes no over-the-air updates', () => {
    expect(properties('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false)
  })

  it("runs on iPad and follows the system's theme", () => {
    expect(text('ios/Fanleaf.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"'
    )
    expect(properties('Info.plist').UIUserInterfaceStyle).toBe('Automatic')
  })
})
