import type { Moment } from '../calendar/moment'
import { MAX_NAME_LENGTH } from '../common/fields'
import type { PreviewSensor, SensorPreview } from './preview'
import type { SensorHour, SensorImport } from './schema'

interface Destination {
  readonly id: string
  readonly growId: string
  /** The name to file it under: an earlier import's, to continue that sensor. */
  readonly name: string
  readonly isElsewhere?: boolean
  readonly now: Moment
}

const fitted = (name: string) => name.trim().slice(0, MAX_NAME_LENGTH)

/** What importing one of a preview's sensors stores. */
export function importRecords(
  preview: SensorPreview,
  sensor: PreviewSensor,
  { id, growId, name, isElsewhere = false, now }: Destination
): { sensorImport: SensorImport; sensorHours: SensorHour[] } {
  return {
    sensorImport: {
      id,
      growId,
      fileName: fitted(preview.fileName) || sensor.name,
      sensor: fitted(name) || sensor.name,
      writtenName: sensor.name,
      isElsewhere,
      leafOffsetC: preview.leafOffsetC,
      ...sensor.total,
      recent: sensor.recent,
      createdAt: now,
      updatedAt: now,
    },
    sensorHours: sensor.hours.map((hour) => ({ importId: id, ...hour })),
  }
}
