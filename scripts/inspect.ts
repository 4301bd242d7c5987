import { open } from 'node:fs/promises'
import { basename, resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { round } from '@fanleaf/shared/common/round'
import type { Refusal } from '@fanleaf/shared/sensor/errors'
import type {
  Question,
  SensorPreview,
  Skipped,
  SkipReason,
} from '@fanleaf/shared/sensor/preview'
import { readSensorFile } from '@fanleaf/shared/sensor/read-file'
import type { Spread } from '@fanleaf/shared/sensor/schema'

const USAGE =
  'Usage: npm run -s inspect -- FILE [--day-first | --month-first] [--celsius | --fahrenheit]'

const REASONS: Record<SkipReason, string> = {
  unreadableTime: 'no readable date and time',
  noReading: 'no temperature or humidity',
  extraCells: 'more values than the header has columns',
  otherMeasure: 'a measure other than air temperature or humidity',
  unreadableValue: 'a value that is not a number',
  impossibleValue: 'a value that no room can have',
}

const wordSkipped = ({ reason, count, examples: [first] }: Skipped) =>
  `${count} with ${REASONS[reason]}, such as line ${first?.line}: ${JSON.stringify(first?.text)}`

function wordRefusal(refusal: Refusal): string {
  switch (refusal.code) {
    case 'tooLarge':
      return `The file is larger than ${refusal.maxMegabytes} MB. Export a shorter period.`
    case 'unreadable':
      return 'The file could not be opened.'
    case 'empty':
      return 'The file is empty.'
    case 'archive':
      return 'The file is a workbook or a ZIP archive. Save it as CSV, or unpack it.'
    case 'notText':
      return 'The file is not UTF-8 text. Save it as "CSV UTF-8".'
    case 'notSensorFile':
      return 'The file has no time, temperature or humidity column.'
    case 'noTimeColumn':
      return 'The file has no column with a date and time.'
    case 'noMeasureColumn':
      return 'The file has times and no readings: no column holds air temperature or humidity.'
    case 'tooManySensors':
      return 'The file names too many sensors. Export fewer at once.'
    case 'noReadings':
      return [
        refusal.skipped[0]?.reason === 'noReading'
          ? 'The file has times and no readings.'
          : 'The file has no readings.',
        ...refusal.skipped.map(wordSkipped),
      ].join('\n')
  }
}

function wordQuestion(question: Question) {
  const found = `Line ${question.line} has ${JSON.stringify(question.text)}`
  if (question.code === 'tempUnit')
    return `°C or °F? ${found}, and the file leaves its unit in doubt. Add --celsius or --fahrenheit.`
  const { dayFirst, monthFirst } = question
  const doubt =
    dayFirst && monthFirst
      ? `which is ${dayFirst} or ${monthFirst}`
      : 'and other lines have the other order'
  return `Day or month first? ${found}, ${doubt}. Add --day-first or --month-first.`
}

const meanOf = (spread: Spread | undefined) =>
  spread ? round(spread.mean, 3) : null

const reportOf = ({ sensors, first, last, skipped }: SensorPreview) => ({
  sensors: sensors.map(({ name, unit, total, hours }) => ({
    name,
    rows: total.rows,
    meanTempC: meanOf(total.temp),
    meanRhPct: meanOf(total.rh),
    meanVpdKpa: meanOf(total.vpd),
    unit,
    hours: hours.length,
  })),
  first,
  last,
  skipped: skipped.map(wordSkipped),
})

async function inspect() {
  const flag = { type: 'boolean' } as const
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'day-first': flag,
      'month-first': flag,
      celsius: flag,
      fahrenheit: flag,
    },
  })
  const [path] = positionals
  if (!path || positionals.length > 1) throw new Error(USAGE)
  // npm runs scripts from the root, and keeps the caller's folder in INIT_CWD.
  const handle = await open(resolve(process.env.INIT_CWD ?? '', path))
  const outcome = await readSensorFile(
    {
      name: basename(path),
      size: (await handle.stat()).size,
      read: async (offset, length) => {
        const bytes = new Uint8Array(length)
        const { bytesRead } = await handle.read(bytes, 0, length, offset)
        return bytes.subarray(0, bytesRead)
      },
    },
    {
      ...(values['day-first'] && { dayOrder: 'dayFirst' }),
      ...(values['month-first'] && { dayOrder: 'monthFirst' }),
      ...(values.celsius && { tempUnit: 'C' }),
      ...(values.fahrenheit && { tempUnit: 'F' }),
    }
  ).finally(() => handle.close())
  if (outcome._tag === 'SensorFileRefused')
    throw new Error(wordRefusal(outcome.refusal))
  if (outcome._tag === 'SensorQuestions')
    throw new Error(outcome.questions.map(wordQuestion).join('\n'))
  console.log(JSON.stringify(reportOf(outcome), null, 2))
}

inspect().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
