export const recovery = {
  damaged: {
    title: 'Your diary could not be read',
    message: 'Part of it is damaged. Fanleaf has changed and deleted nothing.',
  },
  emptied: {
    title: 'Your diary needs restoring',
    message: 'This device’s storage has lost it, but Fanleaf kept a snapshot.',
  },
  unavailable: {
    title: 'Your diary could not be opened',
    message:
      'This device’s storage doesn’t answer. That often passes: try again, or restart the device.',
  },
  newerFormat: {
    title: 'Update Fanleaf to open your diary',
    message:
      'A newer version of the app saved it. It is safe, and opens again after the update.',
  },
  openElsewhere: {
    title: 'Your diary is open in another tab',
    message:
      'Only one tab can use it at a time. What you saved there will be here too.',
    action: 'Use it here',
  },
  unchanged: 'Your diary still can’t be opened',
  snapshot: {
    label: 'Snapshot of {{date}}',
    action: 'Restore the snapshot',
    question: 'Restore the snapshot?',
    message:
      'Newer entries that are still readable stay, and so do all photos. What can’t be read now is discarded.',
  },
  remains: {
    label: 'There is no snapshot',
    detail: 'Parts of the diary may still be readable.',
    action: 'Keep what is readable',
    question: 'Keep what is readable?',
    message:
      'All readable records stay, and so do all photos. What can’t be read now is discarded.',
  },
  confirm: 'Restore',
  running: 'Restoring…',
  done: 'Your diary is back',
  ownerName: 'Recovered',
  export: 'Export what is readable',
  afresh: {
    label: 'Start afresh',
    message:
      'The diary, its snapshots and all photos are removed from this device. This can’t be undone.',
  },
  repair: {
    title: 'Check and repair',
    damaged: 'Damaged',
    entries: 'Entries that can be saved: {{kept, number}} of {{total, number}}',
    hours: 'Hours that can be saved: {{kept, number}}',
    explanation:
      'A repair keeps what is readable, and fills the gaps from the latest snapshot. The rest of your diary stays as it is. If anything is still missing, merge a backup afterwards.',
    action: 'Repair',
    done: 'Diary repaired',
    sound: 'All is well',
    soundMessage: 'Every part of your diary can be read.',
  },
  found: {
    notice_one: '{{count}} photo has no entry',
    notice_other: '{{count, number}} photos have no entry',
    noticeDetail: 'Kept when your diary was recovered',
    title: 'Found photos',
    explanation:
      'The entries of these photos were lost. Choose photos to add them to a plant, or to delete them.',
    all: 'Choose all',
    none: 'Choose none',
    add: 'Add to a plant',
    needsPlant: 'Add a plant first',
    added: 'Added to the diary',
    deleteTitle_one: 'Delete this photo?',
    deleteTitle_other: 'Delete {{count, number}} photos?',
    deleteMessage: 'This can’t be undone.',
    empty: 'No photos left',
    emptyMessage: 'Every photo on this device has its entry.',
  },
} as const
