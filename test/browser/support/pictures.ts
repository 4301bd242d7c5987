/** A JPEG that is red on its left half and blue on its right. */
export async function drawJpeg(page, width, height) {
  const base64 = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size)
      const pen = canvas.getContext('2d')
      for (const [half, colour] of ['red', 'blue'].entries()) {
        pen.fillStyle = colour
        pen.fillRect((half * size.width) / 2, 0, size.width / 2, size.height)
      }
      return canvas.toDataURL('image/jpeg').split(',')[1]
    },
    { width, height }
  )
  return Buffer.from(base64, 'base64')
}

const short = (value) => [value >> 8, value & 255]
const long = (value) => [...short(value >>> 16), ...short(value & 65_535)]
const ascii = (text) => [...Buffer.from(`${text}\0`)]
/** Each field is a tag, a type, a count, and a value or its offset. */
const directory = (...fields) => [
  ...short(fields.length),
  ...fields.flatMap(([tag, type, count, value]) =>
    [short(tag), short(type), long(count), long(value)].flat()
  ),
  ...long(0),
]

/** Marks a JPEG as a phone held upright does: turn right, a date, a place. */
export function withExif(jpeg, taken) {
  const at = { exif: 50, gps: 68, date: 122, latitude: 142, longitude: 166 }
  const degrees = (...parts) =>
    parts.flatMap((part) => [...long(part), ...long(1)])
  const segment = [
    ...ascii('Exif\0'),
    ...Buffer.from('MM\0*'),
    ...long(8),
    ...directory(
      [0x0112, 3, 1, 6 << 16],
      [0x8769, 4, 1, at.exif],
      [0x8825, 4, 1, at.gps]
    ),
    ...directory([0x9003, 2, 20, at.date]),
    ...directory(
      [1, 2, 2, 'N'.charCodeAt(0) << 24],
      [2, 5, 3, at.latitude],
      [3, 2, 2, 'E'.charCodeAt(0) << 24],
      [4, 5, 3, at.longitude]
    ),
    ...ascii(taken),
    ...degrees(52, 30, 0),
    ...degrees(13, 15, 0),
  ]
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, ...short(segment.length + 2), ...segment]),
    jpeg.subarray(2),
  ])
}

/** A JPEG's size, and the stronger of red and blue in each corner, row by row. */
export const describeJpeg = (page, jpeg) =>
  page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]))
      const pen = new OffscreenCanvas(2, 2).getContext('2d')
      pen.drawImage(image, 0, 0, 2, 2)
      const { data } = pen.getImageData(0, 0, 2, 2)
      return {
        width: image.width,
        height: image.height,
        corners: [0, 4, 8, 12].map((at) =>
          data[at] > data[at + 2] ? 'red' : 'blue'
        ),
      }
    },
    [...jpeg]
  )
