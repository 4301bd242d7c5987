import { SaveError } from '@fanleaf/shared/diary/errors'
import { planChange, planDiary } from '@fanleaf/shared/diary/plan-change'
import { EMPTY_DIARY, KEY_OF } from '@fanleaf/shared/diary/schema'
import { editSeries } from '@fanleaf/shared/diary/series'
import { asStored } from '@fanleaf/shared/diary/stored-form'
import { digestOf } from '@fanleaf/shared/entry/digest'
import * as Effect from 'effect/Effect'
import * as Layer from 'effect/Layer'
import { DiaryRepository, repositoryOver } from '@/services/diary/repository'

const NONE = []

function applyPlan(before, plan) {
  const edited = (name) => {
    const series = new Map(before?.[name])
    for (const [owner, edit] of plan[name]) {
      const checked = { ...edit, put: asStored(name, edit.put) }
      const records = series.get(owner) ?? NONE
      series.set(owner, editSeries(records, checked, KEY_OF[name]))
    }
    return series
  }
  const entries = edited('entries')
  const newestFirst = new Map(before?.newestFirst)
  const digests = plan.entries.size
    ? new Map(before?.outline.digests)
    : (before?.outline.digests ?? new Map())
  for (const plantId of plan.entries.keys()) {
    const list = [...entries.get(plantId)].reverse()
    newestFirst.set(plantId, list)
    if (list.length === 0) digests.delete(plantId)
    else digests.set(plantId, digestOf(list))
  }
  return {
    core: plan.core,
    outline: { ...plan.core, digests },
    entries,
    newestFirst,
    sensorHours: edited('sensorHours'),
  }
}

/** The repository in memory. A test can have it refuse one write. */
export function memoryRepository(diary = EMPTY_DIARY) {
  const stateOf = (whole) => applyPlan(undefined, planDiary(whole))
  let state = stateOf(diary)
  let failing = false

  const write = (next) =>
    Effect.try({
      try() {
        const refused = failing
        failing = false
        if (refused) throw new Error('The disk is full')
        state = next()
      },
      catch: (cause) => new SaveError({ cause }),
    })
  const all = (name, owners) =>
    state.core[owners].flatMap(({ id }) => state[name].get(id) ?? NONE)

  const repository = repositoryOver({
    getOutline: Effect.sync(() => state.outline),
    entriesOf: (id) => Effect.sync(() => state.newestFirst.get(id) ?? NONE),
    listSensorHours: (id) =>
      Effect.sync(() => state.sensorHours.get(id) ?? NONE),
    listPhotosInUse: Effect.sync(
      () =>
        new Set(all('entries', 'plants').flatMap((one) => one.photoUri ?? []))
    ),
    readAll: Effect.sync(() => ({
      ...state.core,
      entries: all('entries', 'plants'),
      sensorHours: all('sensorHours', 'sensorImports'),
    })),
    commit: (change) =>
      write(() => applyPlan(state, planChange(state.core, change))),
    replaceAll: (whole) => write(() => stateOf(whole)),
    erase: write(() => stateOf(EMPTY_DIARY)),
  })

  return {
    layer: Layer.succeed(DiaryRepository, repository),
    failNextWrite() {
      failing = true
    },
  }
}
