import { memoryFileStore } from '@test/stand-ins/memory-files'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { FileStore } from '@/services/files/file-store'
import { tryRead } from '@/services/store/attempts'

const HEIGHTS = { photos: 1200, thumbnails: 480 }

async function jpegOf(drawing, height) {
  const image = new Image()
  image.src = `data:image/svg+xml,${encodeURIComponent(drawing)}`
  await image.decode()
  const canvas = document.createElement('canvas')
  canvas.width = (height * image.width) / image.height
  canvas.height = height
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, height)
  const jpeg = await fetch(canvas.toDataURL('image/jpeg', 0.8))
  return new Uint8Array(await jpeg.arrayBuffer())
}

/**
 * The sample's pictures stay SVG on screen, so that the demo starts at once. A
 * backup reads them as the JPEGs that the real app expects.
 */
export const demoFileStore = (drawings) =>
  Layer.effect(
    FileStore,
    FileStore.use((store) =>
      Effect.succeed({
        ...store,
        read(folder, name) {
          const drawing = drawings[`${folder}/${name}`]
          return drawing
            ? tryRead(() => jpegOf(drawing, HEIGHTS[folder]))
            : store.read(folder, name)
        },
      })
    )
  ).pipe(Layer.provide(memoryFileStore(drawings).layer))
