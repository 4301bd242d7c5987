import type { Unstamped } from '../common/fields'
import { formReader } from '../common/form-reader'
import type { NumberInput } from '../units/number-input'
import type { Units } from '../units/schema'
import type { Grow } from './schema'

export type GrowInput = Unstamped<Grow>

interface GrowDraft
  extends Pick<
    Grow,
    'name' | 'location' | 'medium' | 'photoperiod' | 'startDate'
  > {
  readonly waterEveryDays: NumberInput
  readonly leafOffsetC: NumberInput
  readonly lampWatts: NumberInput
}

const USUAL_LIGHT = { indoor: '18/6', outdoor: 'natural' } as const

export const growDraftOf = (grow?: Grow): GrowDraft => ({
  name: grow?.name ?? '',
  location: grow?.location ?? 'indoor',
  medium: grow?.medium ?? 'soil',
  photoperiod: grow?.photoperiod ?? USUAL_LIGHT.indoor,
  startDate: grow?.startDate,
  waterEveryDays: grow?.waterEveryDays ?? '',
  leafOffsetC: grow?.leafOffsetC ?? '',
  lampWatts: grow?.lampWatts ?? '',
})

/** The usual light follows the location. Any other was chosen, and stays. */
export const withLocation = (draft: GrowDraft, location: Grow['location']) => ({
  location,
  photoperiod:
    draft.photoperiod === USUAL_LIGHT[draft.location]
      ? USUAL_LIGHT[location]
      : draft.photoperiod,
})

export function readGrowDraft(
  draft: GrowDraft,
  original: Grow | undefined,
  units: Units
) {
  const read = formReader(units)
  return read.result<GrowInput>({
    ...original,
    ...draft,
    name: read.name('name', draft.name),
    waterEveryDays: read.optionalNumber(
      'waterEveryDays',
      'days',
      draft.waterEveryDays
    ),
    leafOffsetC: read.optionalNumber(
      'leafOffsetC',
      'leafOffset',
      draft.leafOffsetC
    ),
    lampWatts: read.optionalNumber('lampWatts', 'watts', draft.lampWatts),
  })
}
