import { tentLog } from '@test/fixtures/sensor-file'
import { startingWith } from '../app'
import { NAMES } from './diary'

export async function grows(guide) {
  const { open, see, press, menu, dismiss, leave, card } = guide
  await open('/')
  await see('Home', 'backup.reminder.title')
  await press(NAMES.attic)
  await see('empty grow', 'grow.empty.title')
  await leave()
  await press(NAMES['first-run'])
  await see('finished grow', 'run.summary')
  await leave()
  await press(NAMES.tent)
  await see('grow', 'plant.add')
  await press(NAMES.meter)
  await see('to-do sheet', 'todo.delete')
  await press('todo.delete')
  await see('toast with Undo', 'todo.deleted')
  await press('logging.undo')
  await press('common.moreOptions')
  await see('grow menu', 'grow.delete')
  await press('grow.delete')
  await see('deletion dialog', 'common.cancel')
  await dismiss()
  await menu('grow.edit')
  await see('grow form', 'grow.lampWatts')
  await leave('common.save')
  await menu('run.summary')
  await see('grow summary', 'run.supplies')
  await leave()
  await press('entry.log.title')
  await see('readings log', 'sensor.week.night')
  await card('sensor.lights.at', { time: '' })
  await see('lights-on sheet', 'sensor.lights.title')
  await dismiss()
  await guide.scrollTo(startingWith(guide.t('terms.entryType.climate')))
  await card('terms.entryType.climate')
  await see('choice of an entry', 'entry.log.whose')
}

export async function sensorImport({ open, see, press, pick }) {
  const file = (text) => pick('sensor.choose', `${NAMES.Canopy}.csv`, text)
  await open('/grow/tent/import')
  await see('imports', 'sensor.place.label')
  await file('Timestamp,Temperature,Humidity\n')
  await see('refused file', 'sensor.refusal.title')
  await press('common.cancel')
  await file(
    'Time,Top Temperature (°C),Floor Temperature (°C)\n03/04/2026 10:00,24,21\n03/04/2026 11:00,25,22\n'
  )
  await see('question about dates', 'sensor.question.dayOrder')
  await press('sensor.answer.dayFirst')
  await see('question about sensors', 'sensor.question.sensor')
  await press('common.cancel')
  await file(`${tentLog({ rows: 72, everyMinutes: 60 })}soon,1,2,3\n`)
  await see('preview', 'sensor.skipped.title')
  await press('sensor.columns.change')
  await see('columns sheet', 'sensor.columns.apply')
}
