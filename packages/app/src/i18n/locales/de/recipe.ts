import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const recipe: Translation<typeof en.recipe> = {
  label: 'Rezept',
  'new': 'Neues Rezept',
  edit: 'Rezept bearbeiten',
  editAll: 'Rezepte bearbeiten',
  delete: 'Rezept löschen',
  saveAs: 'Als Rezept merken',
  saved: 'Rezept gespeichert',
  deleted: 'Rezept gelöscht',
  pastStays: 'Einträge mit diesem Rezept bleiben, wie sie sind.',
  measure: 'Abmessen',
  volume: 'Wasser zum Anmischen',
}
