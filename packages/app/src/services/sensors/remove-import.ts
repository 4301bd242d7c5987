import { DiaryRepository } from '@/services/diary/repository'

export const removeImport = (importId: string) =>
  DiaryRepository.use((diary) =>
    diary.commit({ remove: { sensorImports: [importId] } })
  )
