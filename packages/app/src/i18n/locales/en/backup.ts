import { entry } from '@/i18n/locales/en/entry'

export const backup = {
  full: {
    label: 'Full backup',
    last: 'Last made {{date}}.',
    never: 'None made yet.',
    why: 'A new phone needs one: it holds the diary and its photos.',
    running: 'Making a full backup',
    done: 'Full backup exported',
    doneWithout_one:
      'Full backup exported, without {{count}} photo that is missing',
    doneWithout_other:
      'Full backup exported, without {{count, number}} photos that are missing',
  },
  arrived: {
    title: 'Was the backup saved?',
    message:
      'Look in your browser’s downloads. Fanleaf can’t see whether the file arrived.',
    yes: 'It is saved',
    no: 'Not saved',
  },
  partlyDamaged: 'Exported all that is left. Part of your diary is damaged.',
  pastLimit:
    'Your diary is too large for a full backup. “Export backup” still works.',
  progress: {
    percent: '{{percent}}\u00a0%',
    finishing: 'Almost done',
    stay: 'Keep Fanleaf open until this is done.',
  },
  reminder: {
    title: 'Time for a backup',
    detail: 'Your changes since {{date}} are in no full backup.',
    action: 'Back up now',
    dismiss: 'Remind me later',
  },
  restore: {
    label: 'Restore a backup',
    detail: 'From a full backup or a JSON file',
    checking: 'Checking the backup',
    title: 'Restore this backup?',
    way: 'How to restore',
    merge: {
      label: 'Merge',
      hint: 'Keeps your diary and adds what it lacks. Where both have a record, the later edit wins.',
      action: 'Restore',
    },
    replace: {
      label: 'Replace',
      hint: 'Your diary becomes exactly the backup. You can undo that for 7 days, photos too.',
      action: 'Replace diary',
    },
    added: 'Will be added',
    changed: 'Will change',
    removed: 'Will be removed',
    nothingNew: 'Your diary already has all its records',
    settings: 'Settings will change',
    settingsDetail: 'Theme, language and units follow the backup.',
    missing_one:
      '{{count}} photo is neither in this file nor on this device. Its entry shows a placeholder.',
    missing_other:
      '{{count, number}} photos are neither in this file nor on this device. Their entries show a placeholder.',
    useZip:
      'A full backup has the photos. If it was unpacked, zip its folder again and choose that.',
    overRemains:
      'This takes the place of what is left of your diary, which may be newer. For 7 days, Settings can bring back what is readable.',
    running: 'Restoring',
    done: 'Backup restored',
  },
  count: {
    targets_one: '{{count}} target range',
    targets_other: '{{count, number}} target ranges',
    favorites_one: '{{count}} favorite',
    favorites_other: '{{count, number}} favorites',
    strainNotes_one: '{{count}} strain note',
    strainNotes_other: '{{count, number}} strain notes',
    ownStrains_one: '{{count}} own strain',
    ownStrains_other: '{{count, number}} own strains',
    recipes_one: '{{count}} recipe',
    recipes_other: '{{count, number}} recipes',
    todos_one: '{{count}} to-do',
    todos_other: '{{count, number}} to-dos',
    sensorImports_one: '{{count}} sensor import',
    sensorImports_other: '{{count, number}} sensor imports',
  },
  refused: {
    title: 'This file can’t be restored',
    unchanged: 'Your diary is unchanged.',
    another: 'Choose another file',
    empty: 'The file is empty.',
    foreign: 'The file is not a Fanleaf backup.',
    truncated: 'The end of the file is missing. Copy or download it again.',
    damaged: 'The file is damaged. Try another copy or an earlier backup.',
    newerFormat:
      'A newer version of Fanleaf made this backup. Update the app first.',
    tooLarge:
      'The backup is too large. The limits are 256\u00a0MB for the diary, 64\u00a0MB for one photo and 100\u00a0GB for all.',
    tooManyFiles:
      'The backup holds too many files. The limit is 100,000 photos.',
    encrypted:
      'The zip has a password. Unpack it, and zip it again without one.',
    unsupportedCompression:
      'The zip uses a compression that Fanleaf can’t read. Unpack it, and zip it again with standard settings.',
    severalBackups: 'The zip holds several backups. Unpack it and choose one.',
    zipInZip: 'The zip holds another zip. Unpack it and choose that one.',
    notUtf8: 'The file was saved in another text encoding. Save it as UTF-8.',
    unreadable:
      'The file could not be read. Save it to this device and try again.',
  },
  undo: {
    label: 'Undo the restore',
    until: 'Possible until {{date}}',
    title: 'Undo the restore?',
    message:
      'The diary that was replaced on {{date}} comes back with its photos. What you wrote since then stays, and what you deleted stays deleted.',
    deletesToo:
      'It also goes from the diary that a restore replaced, with all it holds there.',
    action: 'Bring it back',
    done: 'Your earlier diary is back',
  },
  csv: {
    label: 'Export as CSV',
    done: 'CSV exported',
    column: {
      date: 'Date',
      time: 'Time',
      plant: 'Plant',
      day: 'Day',
      phase: 'Phase',
      type: 'Type',
      ...entry.number,
      amountMl: 'Amount',
      vpdKpa: 'VPD',
      dli: 'DLI',
      product: entry.product,
      dosage: entry.dosage,
      careKind: 'Care',
      note: 'Note',
    },
  },
} as const
