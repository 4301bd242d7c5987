export const recipe = {
  label: 'Recipe',
  'new': 'New recipe',
  edit: 'Edit recipe',
  editAll: 'Edit recipes',
  delete: 'Delete recipe',
  saveAs: 'Keep as recipe',
  saved: 'Recipe saved',
  deleted: 'Recipe deleted',
  pastStays: 'Entries made with this recipe stay as they are.',
  measure: 'Measure out',
  volume: 'Water to mix',
} as const
