import type { DiaryRepository } from '@/services/diary/repository'
import type { FileExchange } from '@/services/files/file-exchange'
import type { FileStore } from '@/services/files/file-store'
import type { Ids } from '@/services/ids/ids'
import type { OwnerCheck } from '@/services/lock/owner-check'
import type { PhotoPicker } from '@/services/photos/photo-picker'
import type { KeyValue } from '@/services/store/key-value'
import type { StrainCatalogue } from '@/services/strains/catalogue'

/** The ports that an entry point hands in. */
export type AppServices =
  | DiaryRepository
  | FileExchange
  | FileStore
  | Ids
  | KeyValue
  | OwnerCheck
  | PhotoPicker
  | StrainCatalogue
