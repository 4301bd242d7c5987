export interface Size {
  readonly width: number
  readonly height: number
}

export interface Point {
  readonly x: number
  readonly y: number
}

/** A picture is scaled about its frame's centre, then moved by x and y. */
export interface Zoom extends Point {
  readonly scale: number
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 }

const MAX_SCALE = 8

/** Scales by a factor, keeping still what lies `focus` away from the centre. */
export function zoomed(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet'
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor))
  if (scale === 1) return WHOLE
  const growth = scale / zoom.scale
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * growth,
    y: focus.y - (focus.y - zoom.y) * growth,
  }
}

/** Moves a picture back until it leaves no gap that it could fill. */
export function inFrame(zoom: Zoom, frame: Size, picture: Size): Zoom {
  'worklet'
  const size =
    zoom.scale *
    Math.min(frame.width / picture.width, frame.height / picture.height)
  const spareX = Math.max(0, (picture.width * size - frame.width) / 2)
  const spareY = Math.max(0, (picture.height * size - frame.height) / 2)
  return {
    scale: zoom.scale,
    x: Math.min(spareX, Math.max(-spareX, zoom.x)),
    y: Math.min(spareY, Math.max(-spareY, zoom.y)),
  }
}
