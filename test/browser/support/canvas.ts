/**
 * The patches of one colour in a canvas as the screen shows it, from left to
 * right. Lines are worn away first: a pixel counts if its eight neighbours do.
 * With `column`, only that column of pixels is looked at.
 */
export async function patchesIn(canvas, hex, column) {
  const picture = await canvas.screenshot()
  return canvas.page().evaluate(
    async ([bytes, colour, only]) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]))
      const { width, height } = image
      const context = new OffscreenCanvas(width, height).getContext('2d')
      context.drawImage(image, 0, 0)
      const { data } = context.getImageData(0, 0, width, height)
      const rgb = colour.match(/\w\w/g).map((part) => Number.parseInt(part, 16))
      const around = (at) =>
        [-width, 0, width].flatMap((row) => [
          at + row - 1,
          at + row,
          at + row + 1,
        ])
      const matches = (at) =>
        rgb.every((value, part) => Math.abs(data[4 * at + part] - value) < 6)

      const unseen = new Set()
      for (let at = 0; at < width * height; at++)
        if (
          (only ?? at % width) === at % width &&
          matches(at) &&
          around(at).every(matches)
        )
          unseen.add(at)

      const patches = []
      for (const start of unseen) {
        const pixels = [start]
        unseen.delete(start)
        for (const at of pixels)
          pixels.push(...around(at).filter((next) => unseen.delete(next)))
        const xs = pixels.map((at) => at % width)
        const ys = pixels.map((at) => Math.floor(at / width))
        const [left, right] = [Math.min(...xs), Math.max(...xs) + 1]
        const [top, bottom] = [Math.min(...ys), Math.max(...ys) + 1]
        patches.push({
          left,
          right,
          top,
          bottom,
          x: (left + right) / 2,
          y: (top + bottom) / 2,
          filled: pixels.length / ((right - left) * (bottom - top)),
        })
      }
      return patches.sort((a, b) => a.x - b.x)
    },
    [[...picture], hex, column]
  )
}
