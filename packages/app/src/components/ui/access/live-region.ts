/**
 * Has a View's changes read out. Android would flatten the view away, and a
 * phone's Text takes no `aria-live`.
 */
export const LIVE_REGION = {
  'aria-live': 'polite',
  collapsable: false,
} as const
