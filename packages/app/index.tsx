import '@expo/metro-runtime'
// In a browser each route is a file of its own. Home and the entry form stay in
// the first one, so that a quick log waits for no other.
import './app/_layout'
import './app/(diary)/_layout'
import './app/(diary)/(tabs)/_layout'
import './app/(diary)/(tabs)/index'
import './app/(diary)/grow/[growId]/new-entry'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { ctx as routes } from 'expo-router/_ctx'
import { ServicesProvider } from '@/contexts/ServicesContext'
import { DeviceServices } from '@/services/device-services'

registerRootComponent(() => (
  <ServicesProvider layer={DeviceServices}>
    <ExpoRoot context={routes} />
  </ServicesProvider>
))
