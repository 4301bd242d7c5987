import type { PhotoFolder } from '@fanleaf/shared/backup/format'
import { queryKeys } from '@/hooks/query-keys'
import { useRead } from '@/hooks/useRead'
import { getPhotoUri } from '@/services/photos/get-photo-uri'
import { listPhotos } from '@/services/photos/list-photos'

/** A plant's photo entries, oldest first. */
export const usePhotos = (plantId: string) =>
  useRead(queryKeys.photos(plantId), listPhotos(plantId))

export const usePhotoUri = (folder: PhotoFolder, name: string) =>
  useRead(queryKeys.photoUri(folder, name), getPhotoUri(folder, name))
