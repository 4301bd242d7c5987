import { describe, expect, it } from 'vitest'
import { brief, csv, inZone, read } from './support'

const AT = '2026-03-13 23:20'
const ONE = [{ rows: 1, meanTempC: 25, meanRhPct: 50 }]
const namesOf = ({ sensors }) => sensors.map(({ name }) => name)

describe('headers', () => {
  it.each([
    [
      '\ufeffZeitstempel für Abtastfrequenz alle 1 min,\u00a0Temperatur_Celsius,Relative_Luftfeuchtigkeit',
      '25,50',
    ],
    [
      'Marca de tiempo,Temperatura_Celsius,Humedad_relativa,Temperatura de rocío',
      '25,50,13',
    ],
    [
      "Horodatage,Température de l'air (°C),Humidité relative,Humidité du sol",
      '25,50,80',
    ],
    [
      'Data e ora,Temperatura_Fahrenheit,Umidità_relativa,Umidità assoluta',
      '77,50,11',
    ],
    [
      'Tijdstempel,Temperatuur (°C),Relatieve luchtvochtigheid,Bodemtemperatuur',
      '25,50,19',
    ],
    ['时间,温度(℃),湿度(%),露点温度(℃)', '25,50,13'],
    ['Zeit,Temperatur in °C,rel. Feuchte in %,Bodenfeuchte in %', '25,50,80'],
    ['Time,Temp(F),Humi,Vpd,TempSoil(F),HumiSoil', '77,50,1.3,69,92'],
    ['TIME,TEMP(F),HUMI,TEMPSOIL(F),HUMISOIL,SOILTEMP', '77,50,69,92,60'],
    ['time,temp_f,rh_pct', '77,50'],
    ['time,tempC,%RH', '25,50'],
    ['captured_at,tempf,humidity,soilmoisture1', '77,50,33'],
    ['Time,Temperature°C,Humidity%RH,Battery(%)', '25,50,99'],
    [
      'Time,Min Temp,Avg Temp,Max Temp,Avg Humidity,Target Humidity',
      '20,25,30,50,60',
    ],
    [
      'Date,Temperature (°F),Humidity (°F),Rel. humidity (%),Humidity (g/m³)',
      '77,55,50,11',
    ],
    ['Time,temperature(°C),humidity,temperature(°F)', ',50,77'],
    [',Tent (°C),%', '25,50'],
    ['Time,T(°C),H(%)', '25,50'],
    ['Time,Temp (°F) (calibrated +0.5°C),RH (calibrated 2%)', '77,50'],
    ['Zeit,Temperatur_Celsius (kalibriert -0.9 C),Luftfeuchte', '25,50'],
    ['Time,Temp,Temp Calibration,RH,Kalibrierung Feuchte', '25,1,50,2'],
    ['Zeit,Tent [°C],Tent [%rF],Tent [°C td]', '25,50,14'],
    ['Aika,Lämpötila (°C),Suht. ilmankosteus,Kastepiste (°C)', '25,50,14'],
    ['Datum,Temperatur,Rel. luftfuktighet,Jordfuktighet', '25,50,80'],
    ['Data,Temperatura,Wilg. względna,Wilg. bezwzględna', '25,50,11'],
    ['Čas,Teplota,Relativní vlhkost,Vlhkost půdy', '25,50,80'],
    ['Time,Ch:1 - Temperature (°F),Ch:2 - RH (%)', '77,50'],
    ['Time,"Temp, °F (S/N: 7, LBL: Air)","RH, % (S/N: 7)"', '77,50'],
    ['"Time","Moves" (count),"Temp","RH"', '3,"25,0",50'],
    [
      'time,temperature,current_temperature,current_humidity,humidity',
      '28,25,50,70',
    ],
    ['"Time", "Temperature\n(°C)", "Humidity"', ' "25", "50"'],
    ['Time,Temperature,Humidity\n,°F,%', '77,50'],
    [',Air,,Soil,\nTime,Temp,Humidity,Temp,Humidity', '25,50,19,80'],
    ['Temperature and humidity log F\nsep=,\nTime,Temp,RH', '25,50'],
  ])('%j', async (header, values) => {
    const preview = await read(csv(header, `${AT},${values}`))
    expect(brief(preview).sensors).toEqual(ONE)
    expect(namesOf(preview)).toEqual(['Tent'])
    expect(preview.skipped).toEqual([])
  })

  it('survive the Windows code page', async () => {
    const text = csv(
      'Date;Température (°F);Humidité',
      '13 déc. 2026 10:00;41;50'
    )
    expect(brief(await read(Buffer.from(text, 'latin1')))).toMatchObject({
      sensors: [{ meanTempC: 5, meanRhPct: 50 }],
      first: '2026-12-13T10:00',
    })
  })

  it.each([
    ['Temp1,Temp2,Hum1,Hum2', ['Tent 1', 'Tent 2']],
    [
      'Innentemperatur,Außentemperatur,Innenfeuchte,Außenfeuchte',
      ['Innen', 'Außen'],
    ],
    ['temp1c,temp2c,humidity1,humidity2', ['Tent 1', 'Tent 2']],
    ['Temp,Temp,RH,RH', ['Tent', 'Tent 2']],
  ])('pair %s', async (header, names) => {
    const preview = await read(csv(`Time,${header}`, `${AT},25,18,50,70`))
    expect(namesOf(preview)).toEqual(names)
    expect(brief(preview).sensors).toEqual([
      ...ONE,
      { rows: 1, meanTempC: 18, meanRhPct: 70 },
    ])
  })

  it('keep apart the sensors that a column names', async () => {
    const preview = await read(
      csv('SensorId,Observed,Temp,RH', `A,${AT},25,50`, `B,${AT},18,70`)
    )
    expect(namesOf(preview)).toEqual(['A', 'B'])
  })
})

describe('times', () => {
  inZone('Europe/Berlin')
  const readTimes = (...times) =>
    read(csv('Time;Temp;RH', ...times.map((time) => `${time};25;50`)))

  it.each([
    '2026-03-13T23:20:00.000',
    '2026/3/13 23:20',
    '13.03.26 23.20',
    '13-03-2026, 23:20:00',
    '3/13/26 11:20\u202fPM',
    '13/03/2026 11:20:00 p. m.',
    '13-Mar-26 23:20',
    'Mar 13, 2026 at 11:20 pm',
    'Friday, March 13, 2026 23:20',
    '13. März 2026 23:20 Uhr',
    '13 de marzo de 2026 23:20',
    '2026-03-13 23:20 CET',
    '20260313 23:20',
    '23:20:00 13/Mar/2026',
    '11:20 PM, 3/13/2026',
    'Fri Mar 13 18:20:00 GMT-04:00 2026',
    'Fri Mar 13 2026 23:20:00 GMT+0100 (Central European Standard Time)',
    '46094,9722222',
    '2026-03-13T22:20:00.000Z',
    '2026-03-13T18:20:00-0400',
    '2026-03-14 03:50 +05:30',
    '1773440400',
    '1773440400000',
  ])('%s', async (time) => {
    expect((await readTimes(time)).sensors[0].hours).toMatchObject([
      {
        at: '2026-03-13T23:00:00.000+01:00',
        first: '2026-03-13T23:20:00.000+01:00',
      },
    ])
  })

  it('may be split over two columns below a title', async () => {
    const preview = await read(
      csv(
        'Marcatura temporale per frequenza campione ogni 1min',
        '\ufeffData,Ora,Temperatura_Celsius,Umidità_relativa,',
        '15/02/2026,0:05,25,50',
        '15/02/2026,0:06,-,-'
      )
    )
    expect(brief(preview)).toMatchObject({
      sensors: ONE,
      last: '2026-02-15T00:05',
    })
  })

  it('take their zone from the header', async () => {
    const preview = await read(csv('"Date Time, GMT-04:00",Temp', `${AT},25`))
    expect(preview.first).toBe('2026-03-13T23:20')
    expect(preview.sensors[0].total.first).toBe('2026-03-14T04:20:00.000+01:00')
  })

  it('keep the rows of the hour that a clock change skips', async () => {
    const preview = await readTimes('2026-03-29 02:30', '2026-03-29 03:10')
    expect(preview.first).toBe('2026-03-29T02:30')
    expect(preview.sensors[0].hours).toMatchObject([
      { at: '2026-03-29T03:00:00.000+02:00', rows: 2 },
    ])
  })

  it('keep a repeated hour as two where the file has zones', async () => {
    const { sensors } = await readTimes(
      '2026-10-25T00:30Z',
      '2026-10-25T01:30Z'
    )
    expect(sensors[0].hours.map(({ at }) => at)).toEqual([
      '2026-10-25T02:00:00.000+02:00',
      '2026-10-25T02:00:00.000+01:00',
    ])
  })
})

describe('one row per entity and change', () => {
  it('reads each row in the unit that it names', async () => {
    const preview = await read(
      csv('time,type,value,unit', `${AT},temp,5,°C`, `${AT},temp,41,°F`)
    )
    expect(preview.sensors.map(({ total }) => total.temp.mean)).toEqual([5, 5])
  })

  it("joins a device's entities and pairs them for VPD", async () => {
    const preview = await read(
      csv(
        'entity_id,state,last_changed',
        'sensor.h5075_1a2b_battery,99,2026-03-13T09:00:00.000Z',
        'sensor.h5075_1a2b_humidity,50,2026-03-13T10:00:00.000Z',
        'sensor.h5075_1a2b_humidity,unavailable,2026-03-13T11:30:00.000Z',
        'sensor.h5075_1a2b_temperature,25,2026-03-13T10:00:00.000Z',
        'sensor.h5075_1a2b_temperature,20,2026-03-13T11:10:00.123Z',
        'sensor.h5075_1a2b_temperature,15,2026-03-13T20:00:00.000Z',
        'sensor.shed_temperature,77,2026-03-13T10:00:00.000Z'
      )
    )
    expect(preview.sensors).toMatchObject([
      {
        name: 'h5075 1a2b',
        unit: 'C',
        total: {
          rows: 4,
          temp: { mean: 20 },
          vpd: { count: 2, min: 1.17, max: 1.58 },
        },
      },
      {
        name: 'shed',
        unit: 'F',
        unitFrom: 'values',
        total: { temp: { mean: 25 } },
      },
    ])
    expect(preview.skipped.map(({ reason }) => reason)).toEqual([
      'otherMeasure',
      'noReading',
    ])
  })
})
