import { randomFrom } from '@test/fixtures/random'

const SOIL = { x: 300, y: 640 }
/** The angle and relative length of each finger of a fan leaf. */
const FINGERS = [0, 27, -27, 56, -56, 92, -92].map((angle) => ({
  angle,
  length: 1 - Math.abs(angle) / 155,
}))

const clamp = (value) => Math.min(1, Math.max(0, value))
const times = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('')
const placed = (x, y, angle, scale) =>
  `transform="translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${angle.toFixed(0)}) scale(${scale.toFixed(2)})"`
const stalk = (from, to, width) =>
  `<path d="M${from.x} ${from.y}Q${(from.x + 3 * to.x) / 4} ${(2 * from.y + to.y) / 3} ${to.x} ${to.y}" fill="none" stroke="#7c9c45" stroke-width="${width}" stroke-linecap="round"/>`

const SHAPES = `
<g id="finger"><path d="M0 0L5-22 8-24 8-34 12-38 10-47 13-52 10-60 11-67 7-73 7-81 3-87 0-100-3-87-7-81-7-73-11-67-10-60-13-52-10-47-12-38-8-34-8-24-5-22Z" stroke="#14280c" stroke-opacity=".35"/><path d="M0 0V-90" stroke="#e4f5bd" stroke-opacity=".4"/></g>
${[1, 3, 5, 7]
  .map(
    (count) =>
      `<g id="leaf${count}">${FINGERS.slice(0, count)
        .reverse()
        .map(
          ({ angle, length }) =>
            `<use href="#finger" ${placed(0, 0, angle, length)}/>`
        )
        .join('')}</g>`
  )
  .join('')}
<radialGradient id="lamp" cy="0" r="1"><stop stop-color="#fff6dd"/><stop offset=".45" stop-color="#b9b6a8"/><stop offset="1" stop-color="#4b4f4c"/></radialGradient>
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8fc1e8"/><stop offset="1" stop-color="#f1ecd8"/></linearGradient>
<linearGradient id="pot"><stop stop-color="#1d1f1e"/><stop offset=".4" stop-color="#454947"/><stop offset="1" stop-color="#191a19"/></linearGradient>`

const TENT = `<rect width="600" height="800" fill="url(#lamp)"/><path d="M70 0V690M530 0V690" stroke="#30332f" stroke-opacity=".3" stroke-width="6"/><path d="M0 740L70 690H530L600 740V800H0Z" fill="#2d302e"/>`
const BALCONY = `<rect width="600" height="800" fill="url(#sky)"/><path d="M0 380H600${times(9, (bar) => `M${20 + bar * 70} 380V700`)}" stroke="#f7f7f2" stroke-width="12"/><rect y="690" width="600" height="110" fill="#a98562"/>`
const POT = `<ellipse cx="300" cy="774" rx="125" ry="18" opacity=".35"/><path d="M188 640L206 764Q300 792 394 764L412 640Z" fill="url(#pot)"/><ellipse cx="300" cy="640" rx="112" ry="22" fill="#3d2b1d" stroke="#555a57" stroke-width="6"/>`

/** A plant in its pot on a grow day, as an SVG. */
export function drawPlant({ seed, day, flowerDays, isOutdoor }) {
  const { between } = randomFrom(seed)
  const speckle = randomFrom(seed + day).between
  const height = 22 + between(450, 510) * clamp((day - 2) / 54) ** 1.15
  const bloom = clamp((flowerDays - 5) / 45)
  const lean = between(-0.05, 0.05, 3)
  const onStem = (rise) => ({
    x: Math.round(SOIL.x + lean * rise),
    y: Math.round(SOIL.y - rise),
  })

  const leaf = ({ x, y }, angle, size, level) => {
    const fingers = size < 0.42 ? 3 : size < 0.62 ? 5 : 7
    const hue = 112 - 20 * level - 45 * bloom ** 2 * (1 - level)
    return `<use href="#leaf${day < 8 ? 1 : fingers}" fill="hsl(${hue.toFixed(0)},46%,${(25 + 14 * level + speckle(0, 5)).toFixed(0)}%)" ${placed(x, y, angle, size)}/>`
  }
  const bud = ({ x, y }, size) =>
    times(Math.round(46 * size * bloom), () => {
      const rise = speckle(0, 1, 2)
      const reach = size * (0.4 + bloom)
      return `<g ${placed(x + speckle(-15, 15) * reach * (1.1 - rise), y + 14 - 62 * reach * rise, speckle(-70, 70), 1)}><ellipse rx="6" ry="9" fill="hsl(${speckle(74, 92)},40%,${speckle(42, 62)}%)"/><path d="M0-3q1-8 6-9M0-3q-2-7-5-8" fill="none" stroke="hsl(32,85%,${(98 - 46 * bloom).toFixed(0)}%)" stroke-width="1.4"/></g>`
    })

  const nodes = Math.min(9, 1 + Math.floor(day / 6))
  const top = onStem(height)
  const layers = {
    stalks: stalk(SOIL, top, 3 + height / 60),
    leaves: '',
    buds: '',
  }
  for (let node = 1; node <= nodes; node++) {
    const level = node / nodes
    const joint = onStem(height * (0.12 + 0.88 * level))
    const vigour = clamp((day + 6 - node * 5) / 30) * (1.15 - 0.7 * level)
    for (const side of [-1, 1]) {
      const reach = (outward, upward) => ({
        x: Math.round(joint.x + side * outward * vigour),
        y: Math.round(joint.y - upward * vigour),
      })
      const fan = reach(between(35, 135), between(5, 40))
      const tip = reach(between(60, 200), between(70, 170))
      const droop = between(-12, 12) + 112 - 55 * level
      layers.stalks += stalk(joint, fan, 2.5)
      layers.leaves += leaf(fan, side * droop, 0.3 + 0.9 * vigour, level)
      if (day - node * 5 < 14) continue
      layers.stalks += stalk(joint, tip, 4)
      layers.leaves += times(3, (turn) =>
        leaf(tip, (turn - 1) * 85 + side * 14, 0.25 + 0.5 * vigour, level)
      )
      layers.buds += bud(tip, 0.7)
    }
    if (node === nodes) break
    layers.leaves += leaf(joint, between(135, 225), 0.2 + 0.75 * vigour, level)
    if (node > 4) layers.buds += bud(joint, 0.6)
  }

  // The camera steps back as the plant grows.
  const view = Math.min(800, 260 + 1.25 * height)
  const viewBox = [
    300 - view * 0.375,
    Math.min(800 - view, SOIL.y - height / 2 - view / 2 + 10),
    view * 0.75,
    view,
  ]
    .map((side) => Math.max(0, side))
    .join(' ')

  return `<svg xmlns="http://www.w3.org/2000/svg" width="1536" height="2048" viewBox="${viewBox}"><defs>${SHAPES}</defs>${isOutdoor ? BALCONY : TENT}${POT}${layers.stalks}${layers.leaves}${leaf(top, 0, 0.2 + height / 1300, 1)}${layers.buds}${bud(top, 1.2)}</svg>`
}
