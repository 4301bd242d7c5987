import { entry } from '@/i18n/locales/de/entry'
import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const backup: Translation<typeof en.backup> = {
  full: {
    label: 'Komplett-Backup',
    last: 'Zuletzt am {{date}}.',
    never: 'Noch keins erstellt.',
    why: 'Ein neues Handy braucht eins: Es enthält Tagebuch und Fotos.',
    running: 'Komplett-Backup wird erstellt',
    done: 'Komplett-Backup exportiert',
    doneWithout_one:
      'Komplett-Backup exportiert, ohne {{count}} fehlendes Foto',
    doneWithout_other:
      'Komplett-Backup exportiert, ohne {{count, number}} fehlende Fotos',
  },
  arrived: {
    title: 'Ist das Backup gespeichert?',
    message:
      'Sieh in den Downloads deines Browsers nach. Fanleaf erfährt nicht, ob die Datei angekommen ist.',
    yes: 'Ist gespeichert',
    no: 'Nicht gespeichert',
  },
  partlyDamaged:
    'Alles Erhaltene ist exportiert. Ein Teil deines Tagebuchs ist beschädigt.',
  pastLimit:
    'Dein Tagebuch ist zu groß für ein Komplett-Backup. „Backup exportieren“ funktioniert weiterhin.',
  progress: {
    percent: '{{percent}}\u00a0%',
    finishing: 'Gleich fertig',
    stay: 'Lass Fanleaf so lange geöffnet.',
  },
  reminder: {
    title: 'Zeit für ein Backup',
    detail:
      'Deine Änderungen seit dem {{date}} sind in keinem Komplett-Backup.',
    action: 'Jetzt sichern',
    dismiss: 'Später erinnern',
  },
  restore: {
    label: 'Backup einspielen',
    detail: 'Aus einem Komplett-Backup oder einer JSON-Datei',
    checking: 'Backup wird geprüft',
    title: 'Dieses Backup einspielen?',
    way: 'Art des Einspielens',
    merge: {
      label: 'Ergänzen',
      hint: 'Dein Tagebuch bleibt und bekommt, was ihm fehlt. Steht etwas in beiden, gilt die spätere Änderung.',
      action: 'Einspielen',
    },
    replace: {
      label: 'Ersetzen',
      hint: 'Das Backup tritt an die Stelle deines Tagebuchs. Du kannst das 7 Tage lang zurücknehmen, samt Fotos.',
      action: 'Tagebuch ersetzen',
    },
    added: 'Kommt hinzu',
    changed: 'Ändert sich',
    removed: 'Wird entfernt',
    nothingNew: 'Dein Tagebuch enthält schon alles daraus',
    settings: 'Einstellungen ändern sich',
    settingsDetail: 'Design, Sprache und Einheiten kommen aus dem Backup.',
    missing_one:
      '{{count}} Foto ist weder in dieser Datei noch auf diesem Gerät. Sein Eintrag zeigt einen Platzhalter.',
    missing_other:
      '{{count, number}} Fotos sind weder in dieser Datei noch auf diesem Gerät. Ihre Einträge zeigen einen Platzhalter.',
    useZip:
      'Ein Komplett-Backup enthält die Fotos. Wurde es entpackt, packe seinen Ordner wieder als Zip-Datei und wähle diese.',
    overRemains:
      'Das ersetzt, was von deinem Tagebuch übrig ist, auch wenn es neuer ist. Was lesbar ist, kannst du 7 Tage lang in den Einstellungen zurückholen.',
    running: 'Backup wird eingespielt',
    done: 'Backup eingespielt',
  },
  count: {
    targets_one: '{{count}} Zielbereich',
    targets_other: '{{count, number}} Zielbereiche',
    favorites_one: '{{count}} Favorit',
    favorites_other: '{{count, number}} Favoriten',
    strainNotes_one: '{{count}} Sortennotiz',
    strainNotes_other: '{{count, number}} Sortennotizen',
    ownStrains_one: '{{count}} eigene Sorte',
    ownStrains_other: '{{count, number}} eigene Sorten',
    recipes_one: '{{count}} Rezept',
    recipes_other: '{{count, number}} Rezepte',
    todos_one: '{{count}} Aufgabe',
    todos_other: '{{count, number}} Aufgaben',
    sensorImports_one: '{{count}} Sensorimport',
    sensorImports_other: '{{count, number}} Sensorimporte',
  },
  refused: {
    title: 'Diese Datei lässt sich nicht einspielen',
    unchanged: 'Dein Tagebuch ist unverändert.',
    another: 'Andere Datei wählen',
    empty: 'Die Datei ist leer.',
    foreign: 'Die Datei ist kein Fanleaf-Backup.',
    truncated:
      'Das Ende der Datei fehlt. Kopiere sie noch einmal oder lade sie neu herunter.',
    damaged:
      'Die Datei ist beschädigt. Versuch eine andere Kopie oder ein früheres Backup.',
    newerFormat:
      'Dieses Backup stammt von einer neueren Fanleaf-Version. Aktualisiere zuerst die App.',
    tooLarge:
      'Das Backup ist zu groß. Möglich sind 256\u00a0MB Tagebuch, 64\u00a0MB pro Foto und 100\u00a0GB für alle Fotos.',
    tooManyFiles:
      'Das Backup enthält zu viele Dateien. Möglich sind 100.000 Fotos.',
    encrypted:
      'Die Zip-Datei hat ein Passwort. Entpacke sie und packe sie ohne Passwort neu.',
    unsupportedCompression:
      'Fanleaf kennt die Komprimierung dieser Zip-Datei nicht. Entpacke sie und packe sie mit den üblichen Einstellungen neu.',
    severalBackups:
      'Die Zip-Datei enthält mehrere Backups. Entpacke sie und wähle eins.',
    zipInZip:
      'Die Zip-Datei enthält eine weitere Zip-Datei. Entpacke sie und wähle die innere.',
    notUtf8:
      'Die Datei hat eine andere Textkodierung. Speichere sie als UTF-8.',
    unreadable:
      'Die Datei ließ sich nicht lesen. Speichere sie auf diesem Gerät und versuch es noch einmal.',
  },
  undo: {
    label: 'Einspielen zurücknehmen',
    until: 'Möglich bis {{date}}',
    title: 'Einspielen zurücknehmen?',
    message:
      'Das am {{date}} ersetzte Tagebuch kommt mit seinen Fotos zurück. Was du seitdem eingetragen hast, bleibt, und Gelöschtes bleibt gelöscht.',
    deletesToo:
      'Das Löschen gilt auch für das Tagebuch, das du durch ein Backup ersetzt hast, samt allem, was dort dazugehört.',
    action: 'Zurückholen',
    done: 'Dein früheres Tagebuch ist zurück',
  },
  csv: {
    label: 'Als CSV exportieren',
    done: 'CSV exportiert',
    column: {
      date: 'Datum',
      time: 'Uhrzeit',
      plant: 'Pflanze',
      day: 'Tag',
      phase: 'Phase',
      type: 'Art',
      ...entry.number,
      amountMl: 'Menge',
      vpdKpa: 'VPD',
      dli: 'DLI',
      product: entry.product,
      dosage: entry.dosage,
      careKind: 'Pflege',
      note: 'Notiz',
    },
  },
}
