import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const sensor: Translation<typeof en.sensor> = {
  title: 'Sensordaten importieren',
  teaser: 'Von deinem Hygrometer oder Zelt-Controller',
  reaches: '{{name}}, bis {{date}}',
  intro: {
    title: 'Sieh auch, was nachts passiert',
    message:
      'Exportiere die Daten in der App deines Hygrometers oder Controllers als CSV und wähle die Datei hier aus. Sie bleibt auf diesem Gerät.',
  },
  choose: 'Datei wählen',
  chooseAnother: 'Andere Datei wählen',
  overlap:
    'Ein neuer Export darf sich mit diesen überschneiden. Nichts zählt doppelt.',
  earlier: 'Frühere Importe',
  reading: 'Datei wird gelesen',
  importing: 'Import läuft',
  import: 'Importieren',
  imported: '{{rows}} importiert',
  sensor: 'Sensor',
  named: 'Sensor: {{name}}',
  rows_one: '{{count}} Zeile',
  rows_other: '{{count, number}} Zeilen',
  hours_one: '{{count}} Stunde',
  hours_other: '{{count, number}} Stunden',
  line: 'Zeile {{line, number}}: {{text}}',
  question: {
    sensor: 'Welcher Sensor?',
    sensorWhy: 'Die Datei enthält mehrere. Jeder wird einzeln importiert.',
    dayOrder: 'Tag oder Monat zuerst?',
    dayOrderWhy:
      'In Zeile {{line, number}} steht „{{text}}“, und die Datei lässt die Reihenfolge offen.',
    tempUnit: '°C oder °F?',
    tempUnitWhy:
      'In Zeile {{line, number}} steht „{{text}}“, und die Einheit ist nicht eindeutig.',
  },
  answer: {
    dayFirst: 'Tag zuerst',
    monthFirst: 'Monat zuerst',
    C: '°C',
    F: '°F',
  },
  preview: {
    from: 'Von',
    to: 'Bis',
    rows: 'Zeilen',
    unit: 'Einheit der Datei',
    unitFrom: {
      file: '{{unit}}',
      values: '{{unit}}, den Werten nach',
      answer: '{{unit}}, von dir gewählt',
    },
    which: 'Sensor in diesem Grow',
    newSensor: 'Neuer Sensor',
    name: 'Name des Sensors',
    continues: 'Ergänzt die Daten von „{{name}}“. Nichts zählt doppelt.',
    open: 'In der Datei heißt er „{{name}}“. Wähle, welcher Sensor das ist.',
    noPlant:
      'In dieser Zeit stand keine Pflanze in diesem Grow. Die Werte erscheinen deshalb nur unter „Messwerte“.',
  },
  place: {
    label: 'Wo er hängt',
    plants: 'Bei den Pflanzen',
    plantsHint: 'Zählt für den Score der Pflanzen.',
    elsewhere: 'Woanders',
    elsewhereHint:
      'Erscheint in den Diagrammen, zählt aber nicht für den Score.',
  },
  columns: {
    title: 'Spalten',
    change: 'Spalten ändern',
    dates: 'Datumsformat',
    unnamed: 'Spalte {{number}}',
    apply: 'Neu einlesen',
    role: {
      time: 'Datum oder Uhrzeit',
      temp: 'Temperatur',
      rh: 'Luftfeuchte',
      sensor: 'Name des Sensors',
      value: 'Wert dieses Sensors',
      ignored: 'Ignoriert',
    },
  },
  skipped: {
    title: 'Übersprungen',
    unreadableTime_one: '{{count}} Zeile ohne lesbare Zeitangabe',
    unreadableTime_other: '{{count, number}} Zeilen ohne lesbare Zeitangabe',
    inFuture_one: '{{count}} Zeile mit einer Zeit in der Zukunft',
    inFuture_other: '{{count, number}} Zeilen mit einer Zeit in der Zukunft',
    noReading_one: '{{count}} Zeile ohne Temperatur und Luftfeuchte',
    noReading_other: '{{count, number}} Zeilen ohne Temperatur und Luftfeuchte',
    extraCells_one: '{{count}} Zeile mit mehr Werten als Spalten',
    extraCells_other: '{{count, number}} Zeilen mit mehr Werten als Spalten',
    otherMeasure_one: '{{count}} Zeile mit einer anderen Messgröße',
    otherMeasure_other: '{{count, number}} Zeilen mit anderen Messgrößen',
    unreadableValue_one: '{{count}} Wert, der keine Zahl ist',
    unreadableValue_other: '{{count, number}} Werte, die keine Zahlen sind',
    impossibleValue_one: '{{count}} unmöglicher Wert',
    impossibleValue_other: '{{count, number}} unmögliche Werte',
  },
  refusal: {
    title: 'Nichts zu importieren',
    tooLarge:
      'Die Datei ist größer als {{maxMegabytes}}\u00a0MB. Exportiere einen kürzeren Zeitraum.',
    unreadable: 'Die Datei ließ sich nicht öffnen.',
    empty: 'Die Datei ist leer.',
    archive:
      'Die Datei ist eine Arbeitsmappe oder ein ZIP-Archiv. Speichere sie als CSV oder entpacke sie.',
    notText: 'Die Datei ist kein UTF-8-Text. Speichere sie als „CSV UTF-8“.',
    notSensorFile:
      'Die Datei hat keine Spalte für Zeit, Temperatur oder Luftfeuchte.',
    noTimeColumn: 'Die Datei hat keine Spalte mit Datum und Uhrzeit.',
    noMeasureColumn:
      'Die Datei enthält Zeiten, aber keine Spalte mit Lufttemperatur oder Luftfeuchte.',
    severalTables:
      'In Zeile {{line, number}} beginnt eine zweite Tabelle mit anderen Spalten oder Einheiten. Speichere jede Tabelle als eigene Datei.',
    tooManySensors:
      'Die Datei nennt zu viele Sensoren. Exportiere weniger auf einmal.',
    noReadings: 'Die Datei enthält keine Messwerte.',
    onlyTimes: 'Die Datei enthält Zeiten, aber keine Messwerte.',
    onlyFuture:
      'Die Messwerte der Datei liegen in der Zukunft. Prüfe die Uhr des Sensors und die Reihenfolge von Tag und Monat.',
  },
  removal: {
    title: 'Diesen Import löschen?',
    message:
      'Das entfernt {{rows}} aus „{{name}}“ aus dem Tagebuch. Du kannst die Datei erneut importieren.',
    done: 'Import gelöscht',
  },
  source: {
    mean: '24-Stunden-Mittel von {{name}}',
    typed: 'Eingetragen',
  },
  week: {
    percent: '{{percent}}\u00a0% im Ziel',
    share: '{{metric}}: {{inRange}} von {{hours}} Stunden im Ziel',
    all: 'Mittel',
    day: 'Tag',
    night: 'Nacht',
    judges: 'Nach den Zielbereichen von {{names}}',
    noPlant: 'Keine Zielbereiche: In diesem Grow stand keine Pflanze.',
    earlier: 'Frühere Wochen',
    noTyped: 'Noch keine eigenen Messwerte',
  },
  lights: {
    label: 'Licht an um',
    set: 'Lichtbeginn angeben',
    at: 'Licht an um {{time}}',
    hint: 'Mit {{photoperiod}} teilt das die Mittelwerte des Sensors in Tag und Nacht.',
    title: 'Tag und Nacht',
  },
}
