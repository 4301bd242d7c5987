export const home = {
  title: 'Your grows',
  nextHarvest: 'Next harvest {{date}}',
  empty: {
    title: 'Nothing growing yet',
    message:
      'A grow is a tent, a room or a spot outside, with the plants in it.',
    action: 'Create your first grow',
  },
} as const
