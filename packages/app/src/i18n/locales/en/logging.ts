export const logging = {
  undo: 'Undo',
  undone: 'Undone',
  use: 'Use {{value}}',
  useLast: 'Use last value: {{field}} {{value}}',
  amountFor: 'Amount for {{name}}',
  repeat: 'Repeat',
  water: 'Water',
  climate: 'Climate',
  inGrow: '{{action}}: {{name}}',
  watered: 'Watered {{when}}',
  due: {
    title_one: '{{count}} plant due for water',
    title_other: '{{count}} plants due for water',
    lastAmount: 'last {{amount}} per plant',
    since_one: 'due yesterday',
    since_other: 'due {{count}} days ago',
    repeatAll: 'Repeat for all {{count}}',
    repeatFor: 'Repeat for {{names}}',
    waterFirst: 'Water {{names}}',
  },
  search: {
    label: 'Search notes and products',
    noMatch: 'No note or product holds those words.',
  },
  trend: {
    up: 'Up from {{value}}',
    down: 'Down from {{value}}',
    steady: 'Steady',
    toward: 'toward range',
    away: 'away from range',
    past: 'past the range',
  },
  humidityFits:
    'At {{temp}} {{phase}}, {{humidity}} meets both targets, humidity and VPD.',
  noHumidityFits:
    'At {{temp}} {{phase}}, no humidity meets both targets, humidity and VPD.',
  inPhase: {
    seedling: 'for seedlings',
    vegetative: 'in the vegetative phase',
    flowering: 'in flowering',
  },
} as const
