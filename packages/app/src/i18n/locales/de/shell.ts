import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const shell: Translation<typeof en.shell> = {
  tabs: {
    grows: 'Grows',
    settings: 'Optionen',
  },
  notFound: {
    title: 'Hier ist nichts',
    message: 'Diese Seite gibt es nicht, oder ihr Inhalt wurde gelöscht.',
    action: 'Zu deinen Grows',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Ansicht funktioniert gerade nicht. Alles Gespeicherte ist noch da.',
  },
  unreadablePart: {
    title: 'Laden fehlgeschlagen',
    message:
      'Es wurde nichts geändert, und der Rest deines Tagebuchs funktioniert weiter.',
  },
}
