import { OwnerCheck } from '@/services/lock/owner-check'

export const hidePreview = (isHidden: boolean) =>
  OwnerCheck.use((check) => check.hidePreview(isHidden))
