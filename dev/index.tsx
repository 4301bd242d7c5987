import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { ServicesProvider } from '@/contexts/ServicesContext'
import { demoServices } from './demo-services'

const routes = require.context('../packages/app/app')
const layer = demoServices()

registerRootComponent(() => (
  <ServicesProvider layer={layer}>
    <ExpoRoot context={routes} />
  </ServicesProvider>
))
