import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const grow: Translation<typeof en.grow> = {
  'new': 'Neuer Grow',
  edit: 'Grow bearbeiten',
  delete: 'Grow löschen',
  saved: 'Grow gespeichert',
  deleted: 'Grow gelöscht',
  nameExample: 'Zelt, Balkon, Keller …',
  location: 'Standort',
  medium: 'Medium',
  photoperiod: 'Lichtzyklus',
  photoperiodHint: 'Stunden Licht und Dunkelheit.',
  startDate: 'Startdatum',
  start: 'Start {{date}}',
  extras: 'Gießintervall, Blatt-Offset, Lampe',
  waterEvery: 'Gießintervall in Tagen',
  waterEveryHint: 'Die Startseite zeigt dann, welche Pflanzen fällig sind.',
  leafOffset: 'Blatt-Offset',
  leafOffsetHint:
    'Blatt- minus Lufttemperatur, für das VPD neuer Messwerte. Kühlere Blätter bekommen ein Minus.',
  lampWatts: 'Lampenleistung',
  lampWattsHint: 'Für Gramm pro Watt nach der Ernte.',
  empty: {
    title: 'Noch keine Pflanzen',
    message:
      'Leg eine an, um ihr Alter, ihre Messwerte und den Erntetermin zu sehen.',
  },
}
