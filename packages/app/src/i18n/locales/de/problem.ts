import type * as en from '@/i18n/locales/en'
import type { Translation } from '@/i18n/translation'

export const problem: Translation<typeof en.problem> = {
  required: 'Bitte ausfüllen.',
  notChosen: 'Bitte auswählen.',
  notANumber: 'Gib eine Zahl ein.',
  notWhole: 'Gib eine ganze Zahl ein.',
  outOfBounds: 'Muss zwischen {{min}} und {{max}} liegen.',
  notAbove: 'Muss größer als {{min}} und höchstens {{max}} sein.',
  suggestion: 'Meinst du {{value}}?',
  ambiguous: 'Meinst du {{small}} oder {{large}}? Gib es so ein.',
  tooLong: 'Höchstens {{limit}} Zeichen.',
  nameTaken: 'Dieser Name ist schon vergeben.',
  noDate: 'Gib ein vollständiges Datum ein.',
  inFuture: 'Das darf nicht in der Zukunft liegen.',
  beforeGermination: 'Das liegt vor der Keimung ({{date}}).',
  beforeLastEntry: 'Das liegt vor dem letzten Eintrag ({{date}}).',
  afterFirstEntry: 'Das liegt nach dem ersten Eintrag ({{date}}).',
  beforePhase: 'Das liegt vor dem Wechsel zu „{{phase}}“ ({{date}}).',
  afterPhase: 'Das liegt nach dem Wechsel zu „{{phase}}“ ({{date}}).',
  beforeMove: 'Das liegt vor dem Umzug ({{date}}).',
  afterMove: 'Das liegt nach dem Umzug ({{date}}).',
  afterEnd: 'Das liegt nach dem Ende der Pflanze ({{date}}).',
  beforeDrying: 'Das liegt vor dem Beginn der Trocknung ({{date}}).',
  beforeCuring: 'Das liegt vor dem Beginn des Curings ({{date}}).',
  afterHarvestRecord:
    'Das Ernteprotokoll beginnt früher ({{date}}). Ändere zuerst seine Datumsangaben.',
  dryAboveWet: 'Das Trockengewicht darf nicht über dem Nassgewicht liegen.',
  minNotBelowMax: 'Das Minimum muss unter dem Maximum liegen.',
  noPlantChosen: 'Wähle mindestens eine Pflanze.',
  diaryClosed: 'Das Tagebuch von {{name}} ist schreibgeschützt.',
  gone: 'Das wurde inzwischen gelöscht.',
}
