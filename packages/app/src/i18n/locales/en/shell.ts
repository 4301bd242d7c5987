export const shell = {
  tabs: {
    grows: 'Grows',
    settings: 'Settings',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This page doesn’t exist, or what it showed was deleted.',
    action: 'Go to your grows',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'This screen stopped working. Everything you saved is still there.',
  },
  unreadablePart: {
    title: 'Could not load this',
    message:
      'Nothing has been changed, and the rest of your diary still works.',
  },
} as const
