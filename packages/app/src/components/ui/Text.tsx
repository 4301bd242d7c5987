import { Text as NativeText, type TextProps } from 'react-native'
import { cx } from '@/utils/join'

const VARIANTS = {
  display: 'font-bold text-3xl',
  figure: 'font-bold text-2xl',
  title: 'font-semibold text-lg leading-6',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-semibold text-sm',
  small: 'font-regular text-sm',
  tag: 'font-semibold text-xs',
  bar: 'font-semibold text-[11px] leading-[16px]',
  caption: 'font-regular text-xs',
}

const TONES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-fill': 'text-on-fill',
  'on-night': 'text-on-night',
  green: 'text-green',
  amber: 'text-amber',
  red: 'text-red',
}
type Tone = keyof typeof TONES

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS
  tone?: Tone
  /** It never scrolls away, so it grows less and leaves room for what does. */
  isPinned?: boolean
}

/** A value and unit too wide for a line of their own part between the two, not inside one. */
const breakable = (text: TextProps['children']) =>
  typeof text === 'string' && !text.includes(' ')
    ? text.replace(/\u00a0(?=.)/, ' ')
    : text

export function Text({
  variant = 'body',
  tone = 'ink',
  isPinned,
  className,
  children,
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={isPinned ? 4 / 3 : undefined}
      className={cx(
        VARIANTS[variant],
        TONES[tone],
        // As on a phone, a word wider than its room breaks.
        'web:[overflow-wrap:anywhere]',
        isPinned && 'pinned',
        className
      )}
      {...props}
    >
      {breakable(children)}
    </NativeText>
  )
}
