export const chart = {
  range: 'Time range',
  weeks: '{{weeks}} weeks',
  all: 'All',
  tooFew: 'Not enough readings yet',
  cannotDraw:
    'The chart can’t be drawn. Check that WebGL is on in this browser, then reload.',
  of: '{{metric}} chart',
  openEntry: 'Open entry',
  source: {
    typed: 'Your readings',
    input: 'Input',
    runoff: 'Runoff',
  },
  stats: {
    min: 'Min',
    mean: 'Mean',
    max: 'Max',
    inRange: 'In range',
  },
} as const
