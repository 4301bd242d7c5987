import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const gate: Translation<typeof en.gate> = {
  tagline: 'Dein privates Grow-Tagebuch',
  private: {
    title: 'Bleibt auf diesem Gerät',
    text: 'Kein Konto, keine Werbung, kein Tracking.',
  },
  legal: {
    title: 'Für legalen Eigenanbau ab 18',
    text: 'Halte dich an die Gesetze an deinem Wohnort. Hier wird nichts verkauft oder vermittelt.',
  },
  orientation: {
    title: 'Nur zur Orientierung',
    text: 'Sortenangaben sind keine medizinische oder pharmazeutische Beratung.',
  },
  confirm: 'Ich bin 18 oder älter',
  decline: 'Ich bin unter 18',
  blocked: {
    title: 'Fanleaf ist nur für Erwachsene',
    message: 'Du musst mindestens 18 sein, um diese App zu nutzen.',
  },
}
