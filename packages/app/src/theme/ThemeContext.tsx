import type { Settings } from '@fanleaf/shared/settings/schema'
import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationTheme,
} from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { colorScheme } from 'nativewind'
import {
  createContext,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useMemo,
} from 'react'
import { Platform } from 'react-native'
import { PALETTES } from '@/theme/tokens'
import { useSystemScheme } from '@/theme/useSystemScheme'

const SchemeContext = createContext<keyof typeof PALETTES>('light')

export const useScheme = () => useContext(SchemeContext)

/** The palette, for props that take a colour and no class. */
export const useColors = () => PALETTES[useScheme()]

interface Props {
  theme: Settings['theme']
  children: ReactNode
}

export function ThemeProvider({ theme, children }: Props) {
  const system = useSystemScheme() === 'dark' ? 'dark' : 'light'
  const scheme = theme === 'system' ? system : theme

  useLayoutEffect(() => {
    // In a browser NativeWind takes "system" for light.
    colorScheme.set(Platform.OS === 'web' ? scheme : theme)
    void setBackgroundColorAsync(PALETTES[scheme].page)
  }, [scheme, theme])

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme
    return {
      ...base,
      colors: { ...base.colors, background: PALETTES[scheme].page },
    }
  }, [scheme])

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationTheme value={navigationTheme}>{children}</NavigationTheme>
    </SchemeContext>
  )
}
