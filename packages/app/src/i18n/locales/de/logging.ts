import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const logging: Translation<typeof en.logging> = {
  undo: 'Rückgängig',
  undone: 'Rückgängig gemacht',
  use: '{{value}} übernehmen',
  useLast: 'Letzten Wert übernehmen: {{field}} {{value}}',
  amountFor: 'Menge für {{name}}',
  repeat: 'Wiederholen',
  water: 'Gießen',
  climate: 'Klima',
  inGrow: '{{action}}: {{name}}',
  watered: 'Gegossen: {{when}}',
  due: {
    title_one: '{{count}} Pflanze ist zu gießen',
    title_other: '{{count}} Pflanzen sind zu gießen',
    lastAmount: 'zuletzt {{amount}} pro Pflanze',
    since_one: 'seit gestern',
    since_other: 'seit {{count}} Tagen',
    repeatBoth: 'Für beide wiederholen',
    repeatAll: 'Für alle {{count}} wiederholen',
    repeatFor: 'Für {{names}} wiederholen',
    waterFirst: '{{names}} gießen',
  },
  search: {
    label: 'Notizen und Produkte durchsuchen',
    placeholder: 'Notiz oder Produkt',
    clear: 'Suche leeren',
    noMatch: 'Keine Notiz und kein Produkt enthält diese Wörter.',
  },
  trend: {
    up: 'Gestiegen von {{value}}',
    down: 'Gefallen von {{value}}',
    steady: 'Unverändert',
    toward: 'zum Ziel hin',
    away: 'vom Ziel weg',
    past: 'über das Ziel hinaus',
  },
  humidityFits:
    'Bei {{temp}} {{phase}} erfüllen {{humidity}} beide Ziele: Luftfeuchte und VPD.',
  noHumidityFits:
    'Bei {{temp}} {{phase}} können Luftfeuchte und VPD nicht beide im Ziel liegen.',
  inPhase: {
    seedling: 'für Keimlinge',
    vegetative: 'im Wachstum',
    flowering: 'in der Blüte',
  },
}
