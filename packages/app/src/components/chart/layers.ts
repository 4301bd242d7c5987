import type { Curve } from '@fanleaf/shared/chart/curve'
import type { Geometry } from '@fanleaf/shared/chart/geometry'
import type { Series } from '@fanleaf/shared/chart/series'
import { box, envelope, line, SHAPES } from '@/components/chart/paths'
import type { ColorName } from '@/theme/tokens'

/** An SVG path with its paint. It is filled unless it has a stroke width. */
export interface Layer {
  readonly path: string
  readonly color: ColorName
  readonly stroke?: number
  readonly dash?: number[]
  readonly opacity?: number
}

type Pen = Pick<Layer, 'color' | 'dash'>

const SENSOR_COLORS = ['curve-blue', 'curve-violet', 'secondary'] as const
const SENSOR_DASHES = [undefined, [5, 3], [1.5, 2.5], [8, 3, 2, 3]]
const STATUS_MARKS = [
  { light: 'green', color: 'green', shape: SHAPES.circle },
  { light: 'amber', color: 'amber-mark', shape: SHAPES.triangle },
  { light: 'red', color: 'red', shape: SHAPES.square },
] as const

/** The pen of one of a chart's series. Each envelope has another. */
export function penOf(
  all: readonly Pick<Series, 'look'>[],
  index: number
): Pen {
  if (all[index]?.look === 'solid') return { color: 'accent' }
  if (all[index]?.look === 'dashed')
    return { color: 'curve-blue', dash: [5, 4] }
  const turn = all
    .slice(0, index)
    .filter(({ look }) => look === 'envelope').length
  return {
    color: SENSOR_COLORS[turn % SENSOR_COLORS.length] as ColorName,
    dash: SENSOR_DASHES[turn % SENSOR_DASHES.length],
  }
}

function markLayers({ look, marks, isDense }: Curve, { color }: Pen): Layer[] {
  const radius = isDense ? 2.5 : 3.75
  if (look === 'dashed') {
    const path = marks.map((dot) => SHAPES.diamond(dot, radius)).join('')
    return [
      { path, color: 'card' },
      { path, color, stroke: 1.5 },
    ]
  }
  return STATUS_MARKS.map(({ light, color, shape }) => ({
    color,
    path: marks
      .filter((dot) => (dot.light ?? 'green') === light)
      .map((dot) => shape(dot, radius))
      .join(''),
  }))
}

export const curveLayers = (curve: Curve, pen: Pen): Layer[] =>
  [
    {
      path: curve.envelopes.map(envelope).join(''),
      color: pen.color,
      opacity: 0.22,
    },
    {
      ...pen,
      path: curve.lines.map(line).join(''),
      stroke: curve.look === 'envelope' ? 1.25 : curve.isDense ? 1 : 2,
    },
    ...markLayers(curve, pen),
  ].filter(({ path }) => path)

/** All that the canvas draws, from back to front. The first series ends on top. */
export function layersOf(geometry: Geometry): Layer[] {
  const { plot, band, valueTicks, timeTicks, markers, curves } = geometry
  const across = (y: number) => `M${plot.left} ${y}H${plot.right}`
  const backdrop: Layer[] = [
    { path: band.map(box).join(''), color: 'green-soft' },
    {
      path: [
        ...valueTicks.map(({ y }) => across(y)),
        across(plot.bottom),
        ...timeTicks.map(({ x }) => `M${x} ${plot.bottom}v5`),
      ].join(''),
      color: 'outline',
      opacity: 0.25,
      stroke: 1,
    },
    {
      path: markers.map(({ x, top }) => `M${x} ${top}V${plot.bottom}`).join(''),
      color: 'muted',
      stroke: 1,
      dash: [3, 3],
    },
  ]
  return [
    ...backdrop.filter(({ path }) => path),
    ...curves
      .map((curve, index) => curveLayers(curve, penOf(curves, index)))
      .reverse()
      .flat(),
  ]
}
