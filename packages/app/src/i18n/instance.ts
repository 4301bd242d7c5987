import '@/i18n/plural-rules'
import { createInstance } from 'i18next'
import * as de from '@/i18n/locales/de'
import * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

// In a browser a module runs when first used, so only one language does.
const STRINGS = { en: () => en, de: () => de } satisfies Record<
  string,
  () => Translation<typeof en>
>

export type Language = keyof typeof STRINGS

export const isLanguage = (code: string | null): code is Language =>
  code !== null && code in STRINGS

export function i18nFor(language: Language) {
  const instance = createInstance()
  void instance.init({
    lng: language,
    resources: { [language]: { translation: { ...STRINGS[language]() } } },
    initAsync: false,
    // One language and one namespace, so a lookup need try no others.
    fallbackLng: false,
    nsSeparator: false,
    // React escapes what it shows.
    interpolation: { escapeValue: false },
  })
  return instance
}
