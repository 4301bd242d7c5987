import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { ServicesProvider } from '@/contexts/ServicesContext'
import { DeviceServices } from '@/services/device-services'

const routes = require.context('./app')

registerRootComponent(() => (
  <ServicesProvider layer={DeviceServices}>
    <ExpoRoot context={routes} />
  </ServicesProvider>
))
