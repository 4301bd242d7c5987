import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const home: Translation<typeof en.home> = {
  title: 'Deine Grows',
  nextHarvest: 'Nächste Ernte {{date}}',
  empty: {
    title: 'Noch wächst hier nichts',
    message:
      'Ein Grow ist ein Zelt, ein Raum oder ein Platz im Freien mit den Pflanzen darin.',
    action: 'Ersten Grow anlegen',
  },
}
