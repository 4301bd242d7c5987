import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const photo: Translation<typeof en.photo> = {
  missing: 'Foto fehlt',
  latest: 'Neuestes Foto öffnen',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  position: '{{place}} von {{total}}',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  camera: 'Kamera',
  library: 'Galerie',
  privacy: 'Fotos werden ohne Ortsdaten in Fanleaf kopiert.',
  adding: 'Fotos werden hinzugefügt …',
  add: 'Fotos hinzufügen',
  required: 'Nimm ein Foto auf oder wähle eins.',
  stillAdding:
    'Es werden noch Fotos hinzugefügt. Speichere, sobald alle da sind.',
  remove: 'Foto {{number}} entfernen',
  atOf: 'Datum und Uhrzeit von Foto {{number}}',
  openSettings: 'Systemeinstellungen öffnen',
  useLibrary: 'Aus der Galerie wählen',
  refusal: {
    cameraDenied:
      'Fanleaf darf die Kamera nicht verwenden. Wähle ein Foto aus deiner Galerie oder erlaube die Kamera in den Systemeinstellungen.',
    cameraFailed:
      'Die Kamera hat kein Foto geliefert. Versuch es noch einmal oder wähle eins aus deiner Galerie.',
    libraryDenied:
      'Fanleaf darf deine Fotos nicht öffnen. Du kannst es in den Systemeinstellungen erlauben.',
    notAPicture:
      'Diese Datei ist kein Bild, das Fanleaf lesen kann. Wähle ein JPEG oder PNG.',
    notPictures:
      'Ausgelassen, weil Fanleaf es nicht als Bild lesen kann: {{names}}',
    tooMany:
      'Du kannst {{limit}} Fotos auf einmal hinzufügen. Speichere diese und füge dann den Rest hinzu.',
    notStored:
      'Das Foto konnte nicht gespeichert werden. Ist auf dem Gerät noch Platz?',
  },
  empty: {
    running: {
      title: 'Noch keine Fotos',
      message:
        'Tippe auf +, um eins aufzunehmen oder aus der Galerie zu wählen.',
    },
    closed: {
      title: 'Keine Fotos',
      message: 'In diesem Durchgang wurden keine hinzugefügt.',
    },
  },
  compare: {
    start: 'Vergleichen',
    title: 'Fotos vergleichen',
    selectTwo: 'Wähle zwei Fotos',
    oneMore: 'Wähle noch eins',
    apart_one: '{{count}} Tag Abstand',
    apart_other: '{{count, number}} Tage Abstand',
    sameDay: 'Am selben Tag',
    linked: 'Gemeinsam zoomen',
    left: 'Linkes Foto',
    right: 'Rechtes Foto',
  },
}
