import * as Effect from 'effect/Effect'
import { now } from '@/services/diary/now'
import { DiaryRepository } from '@/services/diary/repository'

/** It is no preference, so the settings don't count as edited in a merge. */
export const dismissReminder = Effect.gen(function* () {
  const settings = { backupReminderDismissedAt: yield* now }
  yield* (yield* DiaryRepository).commit({ settings })
})
