import type { Box, Place } from '@fanleaf/shared/chart/curve'

export const line = (places: readonly Place[]) =>
  places
    .map(({ x, y }, at) => `${at ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('')

export const box = ({ left, right, top, bottom }: Box) =>
  `M${left} ${top}H${right}V${bottom}H${left}Z`

export function envelope(slices: readonly Box[]) {
  // The ends reach a pixel further, so that a lone hour has a width.
  const edge = (side: 'top' | 'bottom') =>
    slices.flatMap((slice, at) => [
      { x: slice.left - (at === 0 ? 1 : 0), y: slice[side] },
      { x: slice.right + (at === slices.length - 1 ? 1 : 0), y: slice[side] },
    ])
  return `${line([...edge('top'), ...edge('bottom').reverse()])}Z`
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
