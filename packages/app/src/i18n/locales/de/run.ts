import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const run: Translation<typeof en.run> = {
  summary: 'Bilanz',
  teaser: 'Tage, Wasser, Messwerte im Ziel und Ertrag',
  soFar: 'Wächst noch: Die Zahlen reichen bis heute.',
  empty: 'Eine Bilanz gibt es, sobald dieser Grow eine Pflanze hat.',
  stars: '{{value}} von 5',
  perWatt: 'Gramm pro Watt',
  lamp: 'Lampe mit {{watts}}',
  lampPart:
    'Anteil dieser Pflanze, unter einer gemeinsamen Lampe mit {{watts}}',
  wattGap: {
    ended: 'Vorzeitig beendet',
    noLamp: 'Im Grow fehlt die Lampenleistung',
    running: 'Sobald alles geerntet ist',
    unweighed: 'Sobald alles trocken gewogen ist',
    severalRuns: 'Diese Pflanzen standen nicht gleichzeitig unter der Lampe',
  },
  weighed: 'Aus {{weighed}} von {{plants}} Pflanzen',
  noYield: 'Vorzeitig beendet, zählt also zu keinem Ertrag.',
  phases: 'Tage pro Phase',
  total: 'Gesamt',
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
  dayRange: '{{min}}–{{max}} Tage',
  timing: 'Plan und Ernte',
  planned: 'Geplante Ernte',
  plannedOn: 'Geplant: {{date}}',
  actual: 'Tatsächliche Ernte',
  expected: 'jetzt erwartet: {{date}}',
  untilToday: 'bisher',
  asPlanned: 'wie geplant',
  late_one: '{{count}} Tag später',
  late_other: '{{count}} Tage später',
  early_one: '{{count}} Tag früher',
  early_other: '{{count}} Tage früher',
  plants: 'Pflanzen',
  supplies: 'Wasser und Produkte',
  water: 'Gegossen',
  withoutAmount_one: '{{count}} ohne Menge',
  withoutAmount_other: '{{count, number}} ohne Menge',
  shares: 'Messwerte im Ziel',
  sharesHint: 'Der Anteil der Messwerte im Tagebuch, die grün waren.',
  sensorShares: 'Sensorstunden im Ziel',
  sensorHint: 'Der Anteil der Stunden von „{{sensor}}“, deren Mittel grün war.',
  tally: '{{inRange, number}} von {{of, number}}',
  photos: 'Erstes und letztes Foto',
  finished: {
    title: 'Abgeschlossen',
    on: 'Abgeschlossen am {{date}}',
    dry: '{{weight}} trocken',
    earlier_one: '{{count}} früherer Grow',
    earlier_other: '{{count}} frühere Grows',
  },
  compare: {
    action: 'Mit anderer Pflanze vergleichen',
    teaser: 'Zahlen, Kurven und Fotos nebeneinander',
    title: 'Vergleich',
    pick: '{{name}} vergleichen mit …',
    search: 'Pflanze, Sorte oder Grow suchen',
    alone: {
      title: 'Noch nichts zu vergleichen',
      message:
        'Leg eine zweite Pflanze an oder schau beim nächsten Durchgang wieder vorbei.',
    },
    noMatch: {
      title: 'Keine passende Pflanze',
      message: 'Versuch einen anderen Namen.',
    },
    tabs: {
      summary: 'Bilanz',
      charts: 'Verlauf',
      photos: 'Fotos',
    },
    yield: 'Ertrag',
    alignment: 'Ausrichten nach',
    axis: {
      seedling: 'Tag seit Keimung',
      flowering: 'Blütetag',
    },
    day: {
      seedling: 'Tag {{day}}',
      flowering: 'Blütetag {{day}}',
    },
    notFlowering:
      'Nach Tag seit Keimung ausgerichtet, da {{name}} kein Blütedatum hat.',
    curvesHint:
      'Jeder Punkt ist ein Tagesmittel: vom Sensor, falls es einen gab, sonst aus dem Tagebuch.',
    noPhotos: {
      title: 'Keine Fotos von {{name}}',
      message:
        'Fotos erscheinen hier, sobald beide Pflanzen welche aus dieser Zeit haben.',
    },
    earlier: 'Früherer Tag',
    later: 'Späterer Tag',
  },
  ownDays: {
    photoperiod_one: 'Deine Pflanze dieser Sorte hat {{days}} geblüht.',
    photoperiod_other:
      'Deine {{count}} Pflanzen dieser Sorte haben im Mittel {{days}} geblüht.',
    autoflower_one: 'Deine Pflanze dieser Sorte hat {{days}} gebraucht.',
    autoflower_other:
      'Deine {{count}} Pflanzen dieser Sorte haben im Mittel {{days}} gebraucht.',
  },
  strain: {
    title: 'Deine Ergebnisse',
    photoperiod: 'Blütezeit',
    autoflower: 'Keimung bis Ernte',
    dryG: 'Trockengewicht pro Pflanze',
    rating: 'Bewertung der Ernte',
    meanOf_one: 'Aus {{count}} Pflanze',
    meanOf_other: 'Mittel aus {{count}} Pflanzen',
  },
}
