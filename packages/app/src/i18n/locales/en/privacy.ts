export const privacy = {
  title: 'Privacy',
  open: 'Privacy and notices',
  openDetail: 'What is stored where',
  stored: 'What is stored where',
  leaves: 'What leaves this device',
  phone: {
    diary: {
      title: 'Your diary',
      text: 'Grows, plants, entries and settings are kept in Fanleaf’s private storage on this phone. Removing the app removes them.',
    },
    cloud: {
      title: 'Nothing, by itself',
      text: 'Fanleaf contacts no server, and keeps its data out of iCloud and Google backups. A new phone needs a full backup from Settings.',
    },
  },
  browser: {
    diary: {
      title: 'Your diary',
      text: 'Grows, plants, entries and settings are kept in this browser’s storage. Anyone using this browser profile can open them, and clearing site data removes them.',
    },
    cloud: {
      title: 'Nothing, by itself',
      text: 'The page loads only its own files, and works offline after the first visit. Another browser needs a full backup from Settings.',
    },
  },
  photos: {
    title: 'Your photos',
    text: 'Fanleaf keeps its own copies, without location or camera details. It adds none to your photo library.',
  },
  copies: {
    title: 'Safety copies',
    text: 'Two automatic snapshots stay on this device, and for 7 days the diary that a restore replaced. What you delete leaves them too.',
  },
  exports: {
    title: 'Exported files are not encrypted',
    text: 'Anyone who gets a backup or a CSV file can read it. Keep them somewhere private.',
  },
  lock: {
    label: 'App lock',
    detail:
      'Asks for your fingerprint, face or passcode, and hides the preview in the app switcher',
    prompt: 'Unlock Fanleaf',
    needsPasscode: 'Set a passcode for this device first.',
    locked: 'Fanleaf is locked',
    lockedHint: 'Use your fingerprint, face or device passcode.',
    unlock: 'Unlock',
  },
} as const
