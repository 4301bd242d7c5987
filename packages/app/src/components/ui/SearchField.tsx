import { MAX_NAME_LENGTH } from '@fanleaf/shared/common/fields'
import { type ComponentRef, useRef, useState } from 'react'
import { TextInput, View } from 'react-native'
import { fieldBox } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { useColors } from '@/theme/ThemeContext'
import { cx } from '@/utils/join'

interface Props {
  label: string
  placeholder: string
  clearLabel: string
  value: string
  onChange: (text: string) => void
  autoFocus?: boolean
}

export function SearchField({
  label,
  placeholder,
  clearLabel,
  value,
  onChange,
  autoFocus,
}: Props) {
  const colors = useColors()
  const input = useRef<ComponentRef<typeof TextInput>>(null)
  const [isFocused, setFocused] = useState(false)
  return (
    <View className={cx(fieldBox(undefined, isFocused), 'pr-[4px] pl-[16px]')}>
      <Icon name="search" size={22} color="muted" />
      <TextInput
        ref={input}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="min-h-[54px] min-w-0 flex-1 px-[8px] font-regular text-[1rem] text-ink web:outline-none"
      />
      {value !== '' && (
        <IconButton
          isBare
          icon="close"
          label={clearLabel}
          onPress={() => {
            onChange('')
            input.current?.focus()
          }}
        />
      )}
    </View>
  )
}
