import { execFile } from 'node:child_process'
import { cp, symlink } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

const ROOT = fileURLToPath(new URL('../..', import.meta.url))
const APP = join(ROOT, 'packages/app')
const MODULES = join(ROOT, 'node_modules')
const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets/icons',
  'locales',
  'plugins',
]

const runExpo = (tool: 'cli' | 'autolinking', args: string[], cwd: string) =>
  promisify(execFile)(
    process.execPath,
    [join(MODULES, 'expo/bin', tool), ...args],
    {
      cwd,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    }
  )

/** Generates ios/ and android/ in an empty folder. It needs no network or native SDK. */
export async function prebuildInto(folder: string) {
  for (const input of PREBUILD_INPUTS) {
    await cp(join(APP, input), join(folder, input), { recursive: true })
  }
  await symlink(MODULES, join(folder, 'node_modules'), 'junction')
  const template = join(MODULES, 'expo/template.tgz')
  await runExpo(
    'cli',
    ['prebuild', '--no-install', '--template', template],
    folder
  )
}

async function askAutolinking(command: string) {
  const args = [command, '--platform', 'android', '--json']
  return JSON.parse((await runExpo('autolinking', args, APP)).stdout)
}

/** The Gradle project folder of every package that an Android build links. */
export async function linkedAndroidLibraries(): Promise<string[]> {
  const [expo, reactNative] = await Promise.all([
    askAutolinking('resolve'),
    askAutolinking('react-native-config'),
  ])
  const projects = [
    ...expo.modules.flatMap((module) => module.projects),
    ...Object.values<any>(reactNative.dependencies).map(
      ({ platforms }) => platforms.android
    ),
  ]
  return [
    join(reactNative.reactNativePath, 'ReactAndroid'),
    ...projects.map(({ sourceDir }) => sourceDir),
  ]
}
