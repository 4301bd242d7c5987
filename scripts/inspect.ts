import { open } from 'node:fs/promises'
import { basename, resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { round } from '@fanleaf/shared/common/round'
import type { Refusal } from '@fanleaf/shared/sensor/errors'
import type {
  Question,
  SensorPreview,
  Skipped,
} from '@fanleaf/shared/sensor/preview'
import { readSensorFile } from '@fanleaf/shared/sensor/read-file'
import type { Spread } from '@fanleaf/shared/sensor/schema'
import { i18nFor } from '@/i18n/instance'
import { refusalText } from '@/i18n/sensor-words'

const USAGE =
  'Usage: npm run -s inspect -- FILE [--day-first | --month-first] [--celsius | --fahrenheit]'

const { t } = i18nFor('en')

const wordSkipped = ({ reason, count, examples: [first] }: Skipped) =>
  `${t(`sensor.skipped.${reason}`, { count })}. ${t('sensor.line', { ...first })}`

const wordRefusal = (refusal: Refusal) =>
  [
    refusalText(t, refusal),
    ...('skipped' in refusal ? refusal.skipped.map(wordSkipped) : []),
  ].join('\n')

const FLAGS = {
  dayOrder: '--day-first or --month-first',
  tempUnit: '--celsius or --fahrenheit',
}

const wordQuestion = ({ code, line, text }: Question) =>
  [
    t(`sensor.question.${code}`),
    t(`sensor.question.${code}Why`, { line, text }),
    `Add ${FLAGS[code]}.`,
  ].join(' ')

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
