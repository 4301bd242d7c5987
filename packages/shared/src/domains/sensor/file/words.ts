import { folded } from '../../common/folded'
import type { ColumnRole, DayOrder, TempUnit } from '../preview'

const anyOf = (...patterns: string[]) => new RegExp(patterns.join('|'))
const word = (patterns: string) => `\\b(?:${patterns})\\b`

// docs/sensor-files.md lists the languages that the patterns cover.
const TEMP = /(?:temp(?:e?rat[a-z]*)?[cf]?|lampotila|teplota|^tmp|^t|温度)$/
const RH = anyOf(
  '(?:h?umid(?:it[a-z]*|ade)?|humi?|humedad|hygro(?:me?trie)?|湿度)$',
  '(?:feuchte?|feuchtigkeit|vocht(?:igheid)?|fu[kg]t(?:ighe[td])?)$',
  '(?:kosteus|wilg(?:otnosc)?|vlhkost)$',
  '^(?:rh|hr|rf|rlf|lf|rv|ur)$'
)

/** Measures that carry a temperature's or a humidity's name and aren't the air's. */
const DECOY = anyOf(
  'dew|dpt|taupunkt|roci?o\\b|rose?e\\b|rugiada|dauw|frost|露点',
  'd[au]gg?punkt|kastepiste|punktu? rosy|\\brosn|kelvin',
  'absol|assolut|bezwzgl|\\bg m ?3|\\bg kg|[绝絶][对対]',
  'soil|moisture|substra|sustrato|\\bboden|suelo|suolo|terreno|bodem|土壤',
  'jord(?:fu|temp|\\b)|\\bmaan|gleby|pudy',
  'water(?!proof)|wasser(?!dicht)|reservoir|nutrient|leaf|blatt|feuille|foglia|\\bblad',
  'index|indice|feel|gefu?hl|apparent|ressenti|percepit|gevoel|chill|wet ?bulb',
  'target|set ?point|\\bsoll|\\bziel|consign|objetivo|trigger|threshold',
  'alarm|alert|offset|limit|status|comfort|trend',
  '[ck]alib(?:\\b|ra[tcz]ion|rierung|ratie)',
  'batt|volt|spannung|signal|rssi|lqi|(?<!air )quality|pressure|illuminance',
  word(
    'abs|dp|td|vpd|kpa|sol|erde|grond|agua|eau|acqua|hoja|root|cpu|set|units?'
  ),
  word('(?:min|max)(?:im[a-z]+)?|massim[ao]')
)

const TIME = anyOf(
  'time(?! ?zone)|zeit(?!zone)|tijd|datum|horodat|时间|日期|日時',
  word('date|fecha|hora|tiempo|heure|temps|data|ora|orario|tempo|temporale?'),
  word('observed|changed|updated|created|recorded|epoch|unix|ts|utc')
)
const SENSOR =
  /^(?:(?:entity|sensor|device|gera?t|capteur|sensore|dispositivo|appareil|apparaat)e?(?:id|name|serial(?:num(?:ber)?)?)?|serial(?:num(?:ber)?|no)?|seriennummer|mac(?:address)?|name|location|room|raum|channel|kanal)$/
/** It names the device of "temperature_humidity_sensor_1a2b_uptime". */
const DEVICE = /temp\w* (?:and )?humi\w* (?:sensor|monitor)/
const KIND = /^(?:type|measurement|metric|parameter|field|unit|einheit)$/
const VALUE = /^(?:state|value|reading|(?:mess)?wert|valore?|valeur|waarde)$/

/** Words that tell no sensor from another. */
const FILLER =
  /^(?:rel|relati[a-z]+|air|aire|aria|luft|lucht|ilman|suht|wzgledna|powietrza|current|pourcentage|percent(?:age)?|pct|prozent|avg|average|mean|value|de|del|dell|l|rh|hr|rf|rv|ur|相对|相対)?$/

const DEGREES =
  /(?:[°º˚\ufffd*?]|\b(?:deg(?:rees?)?|grad))\s*[cf]\b|celsius|centigrad\w*|fahrenheit|[([]\s*o?[cf]\s*[)\]]/i
const LAST_LETTER = /(?:^|[\s/.,-]|temp\d*)([cf])$/i

/** A remark on a correction that the values include: "(calibrated -0.9 °C)". */
const CORRECTION =
  /\([^\d()]{4,} (?:[+-][\d.,]+ ?[cf]|[+-]?[\d.,]+(?: ?[°%]\w*| [cf]))\)/i

const MAX_HEADER_LENGTH = 200

const spaced = (text: string) =>
  text
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/Â?[°º˚]/g, '°')
    .normalize('NFKC')
    .replace(CORRECTION, '')
    .replace(/^sensor\./i, '')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .trim()

export function unitIn(text: string): TempUnit | undefined {
  const plain = spaced(text)
  const found = DEGREES.exec(plain)?.[0] ?? LAST_LETTER.exec(plain)?.[1]
  return found === undefined ? undefined : /f/i.test(found) ? 'F' : 'C'
}

/** The order that a pattern such as `dd/mm/yyyy` spells out. */
export function dayOrderIn(text: string): DayOrder | undefined {
  if (/\b(dd?|tt|jj|gg)[./-]mm?[./-]/i.test(text)) return 'dayFirst'
  return /\bmm?[./-](dd?|tt|jj|gg)[./-]/i.test(text) ? 'monthFirst' : undefined
}

const squeezed = (text: string) => folded(text).replace(/[^a-z0-9]/g, '')

/** Whether a column says which measure the row's value is. */
export const namesKind = (header: string) => KIND.test(squeezed(header))

/** A thermostat logs its `current_temperature` beside the `temperature` to reach. */
export const saysCurrent = (header: string) => /current/i.test(header)

export interface Meaning {
  readonly role: ColumnRole
  /** What is left to name the sensor: "Canopy" of "Canopy Temperature (°F)". */
  readonly label: string
  readonly unit: TempUnit | undefined
}

const measureIn = (each: string) => TEMP.exec(each) ?? RH.exec(each)

/** The words without the unit. "Temp2" is two words, and "H5075" is one. */
const wordsOf = (text: string) =>
  text
    .replace(/\bin (?=[°%])|\d+ ?min\b/gi, ' ')
    .replace(new RegExp(DEGREES, 'gi'), ' ')
    .replace(/\s[cf]$/i, '')
    .split(/[\s!-/:-@[-`{-~°’]+/)
    .flatMap((each) => {
      const [, stem = '', number = ''] = /^(\D+)(\d+)[cf]?$/i.exec(each) ?? []
      return measureIn(folded(stem)) ? [stem, number] : each || []
    })

/** What a column's header, or the name of a row's entity, stands for. */
export function meaningOf(header: string): Meaning {
  const text = spaced(header)
  const words = wordsOf(text)
  const plain = words.map(folded)
  const label = words
    .map((each) => each.slice(0, measureIn(folded(each))?.index))
    .filter((each) => !FILLER.test(folded(each)))
    .join(' ')
  return { role: roleOf(text, plain), label, unit: unitIn(text) }
}

export const isDecoy = (header: string) => DECOY.test(folded(spaced(header)))

function roleOf(text: string, words: readonly string[]): ColumnRole {
  const phrase = words.join(' ')
  // The last one counts: "tent_temperature_humidity".
  const measure = phrase.replace(DEVICE, '').split(' ').filter(measureIn).pop()
  if (measure !== undefined) {
    if (DECOY.test(phrase)) return 'ignored'
    if (TEMP.test(measure)) return 'temp'
    // A humidity in degrees is a dew point.
    return DEGREES.test(text) ? 'ignored' : 'rh'
  }
  if (/^h?[ ([]*%[)\]]?$/i.test(text)) return 'rh'
  if (TIME.test(phrase)) return 'time'
  if (SENSOR.test(squeezed(text))) return 'sensor'
  return VALUE.test(squeezed(text)) ? 'value' : 'ignored'
}
