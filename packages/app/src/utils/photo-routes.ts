import { router } from 'expo-router'

export type PhotoParams = {
  plantId: string
  /** Without it, the latest photo opens. */
  entryId?: string
}

export type CompareParams = {
  plantId: string
  /** Entry ids. Without them, the first and the latest photo. */
  left?: string
  right?: string
}

export const openPhoto = (params: PhotoParams) =>
  router.navigate({ pathname: '/photo/[plantId]', params })

export const openPhotoCompare = (params: CompareParams) =>
  router.navigate({ pathname: '/photo/[plantId]/compare', params })
