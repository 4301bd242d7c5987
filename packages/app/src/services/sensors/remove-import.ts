import { commitRemoval } from '@/services/recovery/commit-removal'

export const removeImport = (importId: string) =>
  commitRemoval({ remove: { sensorImports: [importId] } })
