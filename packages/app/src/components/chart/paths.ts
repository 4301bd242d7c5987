import type { Curve, Geometry } from '@fanleaf/shared/chart/geometry'

export interface Place {
  readonly x: number
  readonly y: number
}

export const line = (places: readonly Place[]) =>
  places
    .map(({ x, y }, at) => `${at ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('')

export const box = ({ left, right, top, bottom }: Geometry['plot']) =>
  `M${left} ${top}H${right}V${bottom}H${left}Z`

export function envelope(slices: Curve['envelopes'][number]) {
  const [first, second] = slices
  // A lone hour has no width of its own.
  if (first && !second) {
    const { x, top, bottom } = first
    return box({ left: x - 1, right: x + 1, top: top - 1, bottom: bottom + 1 })
  }
  const upper = slices.map(({ x, top }) => ({ x, y: top }))
  const lower = slices.map(({ x, bottom }) => ({ x, y: bottom }))
  return `${line([...upper, ...lower.reverse()])}Z`
}

/** Sized to look as heavy as a circle of radius `r`. */
export const SHAPES = {
  circle: ({ x, y }, r) =>
    `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`,
  triangle: ({ x, y }, r) =>
    `M${x} ${y - 1.6 * r}l${1.5 * r} ${2.6 * r}h${-3 * r}Z`,
  square: ({ x, y }, r) =>
    `M${x - 1.1 * r} ${y - 1.1 * r}h${2.2 * r}v${2.2 * r}h${-2.2 * r}Z`,
  diamond: ({ x, y }, r) => `M${x} ${y - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}Z`,
} satisfies Record<string, (centre: Place, r: number) => string>
