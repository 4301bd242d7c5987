import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const settings: Translation<typeof en.settings> = {
  appearance: 'Darstellung',
  units: 'Einheiten',
  data: 'Deine Daten',
  preference: {
    theme: 'Design',
    language: 'Sprache',
    tempUnit: 'Temperatur',
    volumeUnit: 'Volumen',
    dosageUnit: 'Dosierung',
    ecUnit: 'EC',
    weightUnit: 'Gewicht',
  },
  option: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
    en: 'English',
    de: 'Deutsch',
    C: '°C',
    F: '°F',
    ml: 'ml',
    l: 'Liter',
    gal: 'US-Gallonen',
    perL: 'ml/L',
    perGal: 'ml/gal',
    ms: 'mS/cm',
    ppm500: 'ppm 500',
    ppm700: 'ppm 700',
    g: 'Gramm',
    oz: 'Unzen',
  },
  targets: {
    title: 'Zielbereiche',
    detail: 'Welche Werte in jeder Phase im Ziel sind',
    explanation:
      'Ein Messwert ist im Zielbereich grün, bis 10\u00a0% der Bereichsbreite außerhalb gelb und darüber hinaus rot.',
    min: '{{name}} min.',
    max: '{{name}} max.',
    reset: 'Auf Standard zurücksetzen',
    resetDone:
      'Standardwerte für alle Phasen eingetragen. Speichere, um sie zu behalten.',
    saved: 'Zielbereiche gespeichert',
  },
  export: {
    label: 'Backup exportieren',
    detail: 'Eine JSON-Datei des Tagebuchs, ohne Fotos',
    done: 'Backup exportiert',
    cancelled: 'Export abgebrochen',
    failed: 'Export fehlgeschlagen',
  },
  erase: {
    label: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    message:
      'Das entfernt {{contents}} und alle Einstellungen von diesem Gerät. Es lässt sich nicht rückgängig machen.',
    diary: 'dein Tagebuch',
  },
}
