import { expect, test } from 'vitest'
import { EMPTY_DIARY } from '../../diary/schema'
import { backupDueSince } from '../reminder'

const march = (day) => `2026-03-${String(day).padStart(2, '0')}`
const at = (day, hour = 12) => day && `${march(day)}T${hour}:00:00.000+01:00`
const saved = { days: [1, 5], backup: 5 }

test.each(
  [
    ['no entries', { today: 31 }],
    ['13 days of entries', { days: [1, 14], today: 14 }],
    ['14 days of entries', { days: [1, 14], today: 15 }, 1],
    ['nothing new since the backup', { ...saved, today: 31 }],
    ['a backup 13 days ago', { days: [1, 18], backup: 5, today: 18 }],
    ['a backup 14 days ago', { days: [1, 18], backup: 5, today: 19 }, 5],
    ['a young plant', { days: [25, 30], backup: 1, today: 31 }],
    ['a dismissal 13 days ago', { days: [1, 20], dismissed: 15, today: 28 }],
    ['a dismissal 14 days ago', { days: [1, 20], dismissed: 15, today: 29 }, 1],
    ['an entry just before it', { ...saved, entry: at(5, 11), today: 31 }],
    ['an entry just after it', { ...saved, entry: at(5, 13), today: 19 }, 5],
    ['an entry edited 13 days ago', { ...saved, entry: at(9), today: 22 }],
    ['an entry edited 14 days ago', { ...saved, entry: at(9), today: 23 }, 9],
    ['a plant edited 14 days ago', { ...saved, plant: at(9), today: 23 }, 9],
    ['a backup dated tomorrow', { days: [1, 20], backup: 21, today: 20 }],
    ['a backup by a wrong clock', { days: [1, 20], backup: 31, today: 20 }, 1],
    ['a dismissal by one', { days: [1, 20], dismissed: 31, today: 20 }, 1],
  ].map(([name, given, since]) => ({ name, ...given, since }))
)('the reminder with $name', ({ days, today, since, ...given }) => {
  const digest = days && { firstDay: march(days[0]), lastDay: march(days[1]) }
  const outline = {
    ...EMPTY_DIARY,
    settings: {
      lastFullBackupAt: at(given.backup),
      backupReminderDismissedAt: at(given.dismissed),
    },
    plants: [
      { id: 'seed', updatedAt: at(1) },
      { id: 'haze', updatedAt: given.plant ?? at(1) },
    ],
    digests: new Map([['haze', digest]]),
  }
  const entries = given.entry && [{ updatedAt: given.entry }]
  expect(backupDueSince(outline, march(today), entries)).toBe(
    since && march(since)
  )
})
