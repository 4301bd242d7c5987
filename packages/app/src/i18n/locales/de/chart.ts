import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const chart: Translation<typeof en.chart> = {
  range: 'Zeitraum',
  weeks: '{{weeks}} Wochen',
  all: 'Alles',
  tooFew: 'Noch nicht genug Messwerte',
  cannotDraw:
    'Das Diagramm lässt sich nicht zeichnen. Prüfe, ob WebGL in diesem Browser aktiv ist, und lade die Seite neu.',
  of: 'Diagramm: {{metric}}',
  openEntry: 'Eintrag öffnen',
  source: {
    typed: 'Deine Messwerte',
    input: 'Gießwasser',
    runoff: 'Drain',
  },
  stats: {
    min: 'Min.',
    mean: 'Mittel',
    max: 'Max.',
    inRange: 'Im Ziel',
  },
}
