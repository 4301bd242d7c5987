import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const privacy: Translation<typeof en.privacy> = {
  title: 'Datenschutz',
  open: 'Datenschutz und Hinweise',
  openDetail: 'Was wo gespeichert wird',
  stored: 'Was wo gespeichert wird',
  leaves: 'Was dieses Gerät verlässt',
  phone: {
    diary: {
      title: 'Dein Tagebuch',
      text: 'Grows, Pflanzen, Einträge und Einstellungen liegen im privaten Speicher von Fanleaf auf diesem Handy. Wer die App entfernt, entfernt auch sie.',
    },
    cloud: {
      title: 'Von selbst nichts',
      text: 'Fanleaf verbindet sich mit keinem Server und hält seine Daten aus iCloud- und Google-Backups heraus. Ein neues Handy braucht ein Komplett-Backup aus den Optionen.',
    },
  },
  browser: {
    diary: {
      title: 'Dein Tagebuch',
      text: 'Grows, Pflanzen, Einträge und Einstellungen liegen im Speicher dieses Browsers. Wer dieses Browserprofil nutzt, kann sie öffnen, und mit den Websitedaten werden sie gelöscht.',
    },
    cloud: {
      title: 'Von selbst nichts',
      text: 'Die Seite lädt nur ihre eigenen Dateien und funktioniert nach dem ersten Besuch offline. Ein anderer Browser braucht ein Komplett-Backup aus den Optionen.',
    },
  },
  photos: {
    title: 'Deine Fotos',
    text: 'Fanleaf behält eigene Kopien, ohne Orts- und Kameradaten. In deiner Galerie legt es keine ab.',
  },
  copies: {
    title: 'Sicherheitskopien',
    text: 'Zwei automatische Zwischenstände bleiben auf diesem Gerät, dazu 7 Tage lang das Tagebuch, das beim Einspielen eines Backups ersetzt wurde. Was du löschst, verschwindet auch daraus.',
  },
  exports: {
    title: 'Exporte sind nicht verschlüsselt',
    text: 'Wer ein Backup oder eine CSV-Datei bekommt, kann sie lesen. Bewahre sie an einem sicheren Ort auf.',
  },
  lock: {
    label: 'App-Sperre',
    detail:
      'Fragt nach Fingerabdruck, Gesicht oder Code und verbirgt die Vorschau im App-Umschalter',
    prompt: 'Fanleaf entsperren',
    needsPasscode: 'Richte zuerst einen Code für dieses Gerät ein.',
    locked: 'Fanleaf ist gesperrt',
    lockedHint: 'Nutze Fingerabdruck, Gesicht oder Gerätecode.',
    unlock: 'Entsperren',
  },
}
