import { View } from 'react-native'

interface Props {
  label: string
  /** From 0 to 1. */
  value: number
}

export function ProgressBar({ label, value }: Props) {
  const percent = Math.round(value * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${percent} %`}
      className="h-[8px] overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full bg-fill"
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
