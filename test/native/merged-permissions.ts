import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { AndroidConfig } from 'expo/config-plugins'

async function declaredPermissions(file: string) {
  const { manifest } =
    await AndroidConfig.Manifest.readAndroidManifestAsync(file)
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $ }) => $)
}

/**
 * The permissions a build ends up with, by short name. As in Gradle's manifest
 * merger, the declaration of highest priority wins: a build type's over main's,
 * and an earlier project's over a later one's. Maven dependencies aren't on
 * disk, so what they declare isn't seen.
 */
export async function mergedPermissions(projects: string[], buildType: string) {
  const files = projects
    .flatMap((project) =>
      [buildType, 'main'].map((set) =>
        join(project, 'src', set, 'AndroidManifest.xml')
      )
    )
    .filter(existsSync)

  const winners = new Map<string, Record<string, string | undefined>>()
  for (const file of files) {
    for (const permission of await declaredPermissions(file)) {
      const name = permission['android:name'].replace('android.permission.', '')
      if (!winners.has(name)) winners.set(name, permission)
    }
  }
  return Object.fromEntries(
    [...winners].filter(
      ([, permission]) => permission['tools:node'] !== 'remove'
    )
  )
}
