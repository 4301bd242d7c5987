import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const recovery: Translation<typeof en.recovery> = {
  damaged: {
    title: 'Dein Tagebuch lässt sich nicht lesen',
    message:
      'Ein Teil ist beschädigt. Fanleaf hat nichts geändert oder gelöscht.',
  },
  emptied: {
    title: 'Dein Tagebuch fehlt im Speicher',
    message:
      'Der Speicher dieses Geräts hat es verloren, aber Fanleaf hat einen Zwischenstand.',
  },
  unavailable: {
    title: 'Dein Tagebuch lässt sich nicht öffnen',
    message:
      'Der Speicher dieses Geräts antwortet nicht. Das geht oft vorbei: Versuch es noch einmal oder starte das Gerät neu.',
  },
  newerFormat: {
    title: 'Aktualisiere Fanleaf',
    message:
      'Eine neuere Version der App hat dein Tagebuch gespeichert. Es ist unversehrt und öffnet sich nach dem Update wieder.',
  },
  openElsewhere: {
    title: 'Dein Tagebuch ist in einem anderen Tab offen',
    message:
      'Nur ein Tab kann es gleichzeitig nutzen. Was du dort gespeichert hast, ist dann auch hier.',
    action: 'Hier nutzen',
  },
  unchanged: 'Dein Tagebuch lässt sich weiterhin nicht öffnen',
  snapshot: {
    label: 'Zwischenstand vom {{date}}',
    action: 'Zwischenstand zurückholen',
    question: 'Zwischenstand zurückholen?',
    message:
      'Neuere Einträge, die noch lesbar sind, bleiben, ebenso alle Fotos. Was jetzt nicht lesbar ist, wird verworfen.',
  },
  remains: {
    label: 'Es gibt keinen Zwischenstand',
    detail: 'Teile des Tagebuchs sind vielleicht noch lesbar.',
    action: 'Lesbares behalten',
    question: 'Lesbares behalten?',
    message:
      'Alles Lesbare bleibt, ebenso alle Fotos. Was jetzt nicht lesbar ist, wird verworfen.',
  },
  confirm: 'Zurückholen',
  running: 'Wird zurückgeholt …',
  done: 'Dein Tagebuch ist zurück',
  ownerName: 'Gerettet',
  export: 'Lesbares exportieren',
  afresh: {
    label: 'Neu anfangen',
    message:
      'Das Tagebuch, seine Zwischenstände und alle Fotos werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.',
  },
  repair: {
    title: 'Prüfen und reparieren',
    damaged: 'Beschädigt',
    entries:
      'Noch zu rettende Einträge: {{kept, number}} von {{total, number}}',
    hours: 'Noch zu rettende Stunden: {{kept, number}}',
    explanation:
      'Die Reparatur behält alles Lesbare und füllt die Lücken aus dem letzten Zwischenstand. Der Rest deines Tagebuchs bleibt, wie er ist. Fehlt danach noch etwas, ergänze es aus einem Backup.',
    action: 'Reparieren',
    done: 'Tagebuch repariert',
    sound: 'Alles in Ordnung',
    soundMessage: 'Dein Tagebuch ist vollständig lesbar.',
  },
  found: {
    notice_one: '{{count}} Foto hat keinen Eintrag',
    notice_other: '{{count, number}} Fotos haben keinen Eintrag',
    noticeDetail: 'Beim Retten deines Tagebuchs aufbewahrt',
    title: 'Gefundene Fotos',
    explanation:
      'Die Einträge dieser Fotos sind verloren. Wähle Fotos aus, um sie einer Pflanze zuzuordnen oder zu löschen.',
    all: 'Alle auswählen',
    none: 'Auswahl aufheben',
    add: 'Einer Pflanze zuordnen',
    needsPlant: 'Leg zuerst eine Pflanze an',
    added: 'Ins Tagebuch übernommen',
    deleteTitle_one: 'Dieses Foto löschen?',
    deleteTitle_other: '{{count, number}} Fotos löschen?',
    deleteMessage: 'Das lässt sich nicht rückgängig machen.',
    empty: 'Keine Fotos übrig',
    emptyMessage: 'Jedes Foto auf diesem Gerät hat seinen Eintrag.',
  },
}
