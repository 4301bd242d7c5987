import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const entry: Translation<typeof en.entry> = {
  'new': 'Neuer Eintrag',
  edit: 'Eintrag bearbeiten',
  delete: 'Eintrag löschen',
  deleteTitle: 'Diesen Eintrag löschen?',
  deleteMessage: 'Er wird aus dem Tagebuch von {{name}} entfernt.',
  saved_one: 'Eintrag gespeichert',
  saved_other: '{{count}} Einträge gespeichert',
  deleted: 'Eintrag gelöscht',
  type: 'Art des Eintrags',
  plants: 'Pflanzen',
  allPlants: 'Alle Pflanzen',
  notGerminated: 'An diesem Tag noch nicht gekeimt: {{names}}',
  needsPlant: 'Füge diesem Grow zuerst eine Pflanze hinzu.',
  at: 'Datum und Uhrzeit',
  product: 'Produkt',
  dosage: 'Dosierung',
  addProduct: 'Weiteres Produkt',
  careKind: 'Art der Pflege',
  number: {
    amountMl: 'Menge pro Pflanze',
    ph: 'pH',
    ec: 'EC',
    runoffPh: 'Drain-pH',
    runoffEc: 'Drain-EC',
    tempC: 'Temperatur',
    rhPct: 'Luftfeuchte',
    ppfd: 'PPFD',
    lightHours: 'Lichtstunden',
  },
  addRunoff: 'Drain',
  runoffLine: 'Drain: {{values}}',
  readOnly:
    'Dieser Durchgang ist beendet, das Tagebuch daher schreibgeschützt. Nimm das in der Übersicht zurück, um weiterzuschreiben.',
  filter: {
    label: 'Anzeigen',
    all: 'Alle',
    feeding: 'Düngen',
    climate: 'Klima & Licht',
    care: 'Pflege',
  },
  empty: {
    'new': {
      title: 'Noch keine Einträge',
      message:
        'Tippe auf +, um das Gießen, einen Messwert oder etwas anderes einzutragen.',
    },
    filtered: {
      title: 'Keine passenden Einträge',
      message: 'Wähle „Alle“, um das ganze Tagebuch zu sehen.',
    },
    closed: {
      title: 'Keine Einträge',
      message: 'In diesem Durchgang wurde nichts eingetragen.',
    },
  },
  log: {
    title: 'Messwerte',
    plantDay: '{{name}},\u00A0Tag\u00A0{{day}}',
    whose: 'Für welche Pflanze öffnen?',
    empty: 'Noch keine Messwerte',
    emptyHint:
      'Tippe auf +, um einen Messwert für alle Pflanzen auf einmal einzutragen.',
  },
}
