export const photo = {
  missing: 'Photo missing',
  latest: 'Open the latest photo',
  previous: 'Previous photo',
  next: 'Next photo',
  position: '{{place}} of {{total}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  camera: 'Camera',
  library: 'Photo library',
  privacy: 'Photos are copied into Fanleaf without their location.',
  adding: 'Adding photos…',
  add: 'Add photos',
  required: 'Take or choose a photo.',
  stillAdding: 'Photos are still being added. Save once they are all here.',
  remove: 'Remove photo {{number}}',
  atOf: 'Date and time of photo {{number}}',
  openSettings: 'Open system settings',
  useLibrary: 'Choose from the library',
  refusal: {
    cameraDenied:
      'Fanleaf isn’t allowed to use the camera. Choose a photo from your library, or allow the camera in the system settings.',
    cameraFailed: 'The camera gave no photo. Try again, or use your library.',
    libraryDenied:
      'Fanleaf isn’t allowed to open your photos. You can allow it in the system settings.',
    notAPicture:
      'That file isn’t a picture that Fanleaf can read. Choose a JPEG or PNG.',
    notPictures:
      'Left out, as it isn’t a picture that Fanleaf can read: {{names}}',
    tooMany:
      'You can add {{limit}} photos at once. Save these, then add the rest.',
    notStored: 'Could not save the photo. Is there room left on this device?',
  },
  empty: {
    running: {
      title: 'No photos yet',
      message: 'Tap + to take one, or to add some from your library.',
    },
    closed: {
      title: 'No photos',
      message: 'None were added during this run.',
    },
  },
  compare: {
    start: 'Compare',
    title: 'Compare photos',
    selectTwo: 'Select two photos',
    oneMore: 'Select one more',
    apart_one: '{{count}} day apart',
    apart_other: '{{count, number}} days apart',
    sameDay: 'Same day',
    linked: 'Zoom together',
    left: 'Left photo',
    right: 'Right photo',
  },
} as const
