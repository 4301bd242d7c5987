import { expect, test } from 'vitest'
import { backupDueSince } from '../reminder'

const march = (day) => `2026-03-${String(day).padStart(2, '0')}`
const noon = (day) => day && `${march(day)}T12:00:00.000+01:00`

test.each(
  [
    ['no entries', { today: 31 }, undefined],
    ['13 days of entries', { days: [1, 14], today: 14 }, undefined],
    ['14 days of entries', { days: [1, 14], today: 15 }, 1],
    ['nothing new since the backup', { days: [1, 5], backup: 5, today: 31 }],
    [
      'a backup 13 days ago',
      { days: [1, 18], backup: 5, today: 18 },
      undefined,
    ],
    ['a backup 14 days ago', { days: [1, 18], backup: 5, today: 19 }, 5],
    [
      'a young plant and an old backup',
      { days: [25, 30], backup: 1, today: 31 },
    ],
    ['a dismissal 13 days ago', { days: [1, 20], dismissed: 15, today: 28 }],
    ['a dismissal 14 days ago', { days: [1, 20], dismissed: 15, today: 29 }, 1],
  ].map(([name, given, since]) => ({ name, ...given, since }))
)('the reminder with $name', ({ days, backup, dismissed, today, since }) => {
  const digest = days && { firstDay: march(days[0]), lastDay: march(days[1]) }
  const outline = {
    settings: {
      lastFullBackupAt: noon(backup),
      backupReminderDismissedAt: noon(dismissed),
    },
    plants: [{ id: 'seed' }, { id: 'haze' }],
    digests: new Map([['haze', digest]]),
  }
  expect(backupDueSince(outline, march(today))).toBe(since && march(since))
})
