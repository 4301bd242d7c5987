import type { Settings } from '@fanleaf/shared/settings/schema'
import { useCalendars, useLocales } from 'expo-localization'
import { createContext, type ReactNode, useEffect, useMemo } from 'react'
import { Platform } from 'react-native'
import { useToday } from '@/contexts/TodayContext'
import { useProvided } from '@/contexts/useProvided'
import { dateFormats } from '@/i18n/date-formats'
import { i18nFor, isLanguage } from '@/i18n/instance'
import { numberFormats } from '@/i18n/number-formats'
import { TranslationContext } from '@/i18n/useTranslation'

export type Format = ReturnType<typeof dateFormats> &
  ReturnType<typeof numberFormats>

const FormatContext = createContext<Format | undefined>(undefined)

/** Dates and numbers in the device's locale and the grower's units. */
export const useFormat = () => useProvided(FormatContext)

interface Props {
  settings: Settings
  children: ReactNode
}

export function LocaleProvider({ settings, children }: Props) {
  const locales = useLocales()
  const [{ languageTag, languageCode, regionCode }] = locales
  const [{ uses24hourClock }] = useCalendars()
  const today = useToday()
  const language =
    settings.language === 'system'
      ? (locales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en')
      : settings.language
  // Month names follow the app's language, and their order the device's region.
  const dateLocale =
    language === languageCode
      ? languageTag
      : [language, regionCode].filter(Boolean).join('-')

  const i18n = useMemo(() => i18nFor(language), [language])
  const format = useMemo(
    () => ({
      ...dateFormats(dateLocale, today, uses24hourClock),
      ...numberFormats(languageTag, settings),
    }),
    [dateLocale, today, uses24hourClock, languageTag, settings]
  )

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language
  }, [language])

  return (
    <TranslationContext value={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </TranslationContext>
  )
}
