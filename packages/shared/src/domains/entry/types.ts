import type { Metric } from '../reading/metrics'
import type { Quantity } from '../units/quantities'
import type { Entry, EntryType } from './schema'

/** The numbers that a grower types into an entry, and what each measures. */
export const ENTRY_NUMBERS = {
  amountMl: 'amount',
  ph: 'ph',
  ec: 'ec',
  runoffPh: 'ph',
  runoffEc: 'ec',
  tempC: 'temp',
  rhPct: 'rh',
  ppfd: 'ppfd',
  lightHours: 'hours',
} as const satisfies Partial<Record<keyof Entry, Quantity>>
export type EntryNumber = keyof typeof ENTRY_NUMBERS

export const DIARY_FILTERS = ['all', 'feeding', 'climate', 'care'] as const
export type DiaryFilter = (typeof DIARY_FILTERS)[number]

interface EntryTypeRow {
  readonly icon: string
  /** The narrowest diary filter that shows it. */
  readonly filter: DiaryFilter
  readonly required: readonly EntryNumber[]
  readonly optional: readonly EntryNumber[]
  /** The metric that follows from the typed numbers. */
  readonly computed: Metric | undefined
}

export const ENTRY_TYPES = {
  watering: {
    icon: 'water-drop',
    filter: 'feeding',
    required: ['amountMl'],
    optional: ['ph', 'ec', 'runoffPh', 'runoffEc'],
    computed: undefined,
  },
  feeding: {
    icon: 'science',
    filter: 'feeding',
    required: [],
    optional: ['amountMl', 'ph', 'ec', 'runoffPh', 'runoffEc'],
    computed: undefined,
  },
  climate: {
    icon: 'thermostat',
    filter: 'climate',
    required: ['tempC', 'rhPct'],
    optional: [],
    computed: 'vpd',
  },
  light: {
    icon: 'light-mode',
    filter: 'climate',
    required: ['ppfd', 'lightHours'],
    optional: [],
    computed: 'dli',
  },
  care: {
    icon: 'content-cut',
    filter: 'care',
    required: [],
    optional: [],
    computed: undefined,
  },
  photo: {
    icon: 'photo-camera',
    filter: 'all',
    required: [],
    optional: [],
    computed: undefined,
  },
} as const satisfies Record<EntryType, EntryTypeRow>

export const isRequired = (type: EntryType, key: EntryNumber) =>
  ENTRY_TYPES[type].required.some((required) => required === key)

/** Whether the plant got water: a watering or a feeding. */
export const isWatering = ({ type }: Pick<Entry, 'type'>) =>
  ENTRY_TYPES[type].filter === 'feeding'

export const filterEntries = (
  entries: readonly Entry[],
  filter: DiaryFilter
) =>
  filter === 'all'
    ? entries
    : entries.filter(({ type }) => ENTRY_TYPES[type].filter === filter)
