import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { endOfToday } from 'date-fns/endOfToday'
import { useState } from 'react'
import { Keyboard, Platform, View } from 'react-native'
import { Field, fieldBox } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import type { PickerProps } from '@/components/ui/picker/picker-props'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useTranslation } from '@/i18n/useTranslation'
import { useColors, useScheme } from '@/theme/ThemeContext'

/** The system's picker: a calendar under the field on iOS, dialogs on Android. */
export function PickerField({
  mode,
  value,
  text,
  onChange,
  isOptional,
  allowsFuture,
  ...field
}: PickerProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const scheme = useScheme()
  const [isOpen, setOpen] = useState(false)
  // A plain date stands at noon, which all morning lies after now.
  const latest = { date: endOfToday(), datetime: new Date(), time: undefined }
  const maximumDate = allowsFuture ? undefined : latest[mode]

  const askAndroid = (step: 'date' | 'time', from: Date) =>
    DateTimePickerAndroid.open({
      mode: step,
      value: from,
      maximumDate,
      onValueChange: (_, picked) =>
        mode === 'datetime' && step === 'date'
          ? askAndroid('time', picked)
          : onChange(picked),
    })

  const open = () => {
    Keyboard.dismiss()
    if (Platform.OS === 'android')
      return askAndroid(mode === 'time' ? 'time' : 'date', value ?? new Date())
    // The calendar reports no tap on the day it opens at.
    if (!value) onChange(new Date())
    setOpen(!value || !isOpen)
  }

  return (
    <Field {...field}>
      <View className={fieldBox(field.error, isOpen)}>
        <Touchable
          label={field.label}
          aria-valuetext={text}
          accessibilityHint={field.error ?? field.hint}
          onPress={open}
          className="flex-1 flex-row items-center gap-2 self-stretch px-[16px]"
        >
          <Text tone={text ? 'ink' : 'muted'} className="flex-1">
            {text ?? t('common.notSet')}
          </Text>
          <Icon name={mode === 'time' ? 'schedule' : 'event'} color="muted" />
        </Touchable>
        {isOptional && value && (
          <IconButton
            isBare
            icon="close"
            label={t('common.clear', { field: field.label })}
            onPress={() => {
              setOpen(false)
              onChange(undefined)
            }}
          />
        )}
      </View>
      {isOpen && value && (
        <DateTimePicker
          mode={mode}
          display={mode === 'time' ? 'spinner' : 'inline'}
          value={value}
          maximumDate={maximumDate}
          accentColor={colors.accent}
          themeVariant={scheme}
          onValueChange={(_, picked) => onChange(picked)}
        />
      )}
    </Field>
  )
}
