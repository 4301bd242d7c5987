import { aDiary, aGrow } from '@test/fixtures/records'
import { launch, valuesOf } from '@test/stand-ins/stored-diary'
import { expect, it } from 'vitest'
import { anHour, anImport, run } from './harness'

it('reports a long commit’s progress in small steps up to 1', async () => {
  const { repository } = launch(await valuesOf(aDiary({ grows: [aGrow()] })))
  const put = {
    sensorImports: [anImport('year', 'tent')],
    sensorHours: Array.from({ length: 3000 }, (_, at) => anHour('year', at)),
  }
  const shares = [0]
  await run(repository.commit({ put }, (share) => shares.push(share)))

  const steps = shares.slice(1).map((share, index) => share - shares[index])
  expect(Math.min(...steps)).toBeGreaterThan(0)
  expect(Math.max(...steps)).toBeLessThan(0.1)
  expect(shares.at(-1)).toBe(1)
  expect(await run(repository.listSensorHours('year'))).toEqual(put.sensorHours)
})
