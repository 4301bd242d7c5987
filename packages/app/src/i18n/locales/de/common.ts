import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const common: Translation<typeof en.common> = {
  appName: 'Fanleaf',
  save: 'Speichern',
  cancel: 'Abbrechen',
  delete: 'Löschen',
  close: 'Schließen',
  back: 'Zurück',
  done: 'Fertig',
  nextField: 'Nächstes Feld',
  tryAgain: 'Erneut versuchen',
  moreOptions: 'Weitere Optionen',
  loading: 'Wird geladen',
  name: 'Name',
  date: 'Datum',
  note: 'Notiz',
  today: 'Heute',
  optional: 'Optional',
  notSet: 'Nicht festgelegt',
  clear: '{{field}} leeren',
  remove: '{{name}} entfernen',
  switchSign: 'Plus oder minus',
  couldNotSave: 'Speichern fehlgeschlagen',
  checkFields: 'Prüfe die markierten Felder.',
  deleteNamed: '„{{name}}“ löschen?',
  deletesAlso:
    'Das löscht auch {{contents}}. Es lässt sich nicht rückgängig machen.',
  noUndo: 'Das lässt sich nicht rückgängig machen.',
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
}
