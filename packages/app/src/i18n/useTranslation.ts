import type { i18n } from 'i18next'
import { createContext } from 'react'
import { useProvided } from '@/contexts/useProvided'

export const TranslationContext = createContext<
  Pick<i18n, 't' | 'language'> | undefined
>(undefined)

/** Each language is an i18next instance of its own, so nothing subscribes to one. */
export const useTranslation = () => useProvided(TranslationContext)
