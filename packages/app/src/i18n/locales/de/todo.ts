import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const todo: Translation<typeof en.todo> = {
  title: 'Aufgaben',
  add: 'Aufgabe hinzufügen',
  edit: 'Aufgabe bearbeiten',
  editNamed: '{{title}} bearbeiten',
  delete: 'Aufgabe löschen',
  what: 'Was ist zu tun',
  example: 'Umtopfen',
  due: 'Fällig am',
  soon: 'Die nächsten Tage',
  tomorrow: 'Morgen',
  showDone: '{{count}} erledigte anzeigen',
  saved: 'Aufgabe gespeichert',
  done: 'Aufgabe erledigt',
  deleted: 'Aufgabe gelöscht',
}
