// NativeWind styles the core components by itself everywhere but in tests.
import 'react-native-css-interop/dist/runtime/components'
import { join } from 'node:path'
import { aDiary } from '@test/fixtures/records'
import { standInServices } from '@test/stand-ins/stand-in-services'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { renderRouter } from 'expo-router/testing-library'
import { toast } from 'sonner-native'
import { ServicesProvider } from '@/contexts/ServicesContext'
import { DiaryRepository } from '@/services/diary/repository'
import { settle } from './actions'

const ROUTES = join(__dirname, '../../packages/app/app')

/**
 * Launches the real routes over the stand-ins, on fake timers set to `now`
 * (device time unless it has an offset). `layer` replaces some ports; other
 * options go to `standInServices`.
 */
export async function openApp({
  diary = aDiary(),
  url = '/',
  now = '2026-04-10T12:00',
  layer = Layer.empty,
  ...options
}: any = {}) {
  jest.useFakeTimers({ now: new Date(now) })
  // Toasts are kept outside React, and would outlive the launch before.
  toast.dismiss()
  const standIns = standInServices({ diary, ...options })
  let services
  const merged = Layer.merge(standIns.layer, layer).pipe(
    Layer.tap((built) =>
      Effect.sync(() => {
        services = built
      })
    )
  )

  const view = await renderRouter(ROUTES, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesProvider layer={merged}>{children}</ServicesProvider>
    ),
  })
  await settle()

  return {
    ...standIns,
    pathname: view.getPathname,
    close: view.unmount,
    /** The whole diary as the repository holds it now. */
    async stored() {
      const reading = Effect.runPromiseWith(services)(
        DiaryRepository.use((repository) => repository.readAll)
      )
      await settle()
      return reading
    },
  }
}
