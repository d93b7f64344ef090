import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { DATE_FORMAT, moment, TIME_FORMAT } from '@/utils/dates';

import type { DatePickerAdapter, DatePickerProps } from './adapters';

const isDialog = Platform.OS === 'android';

// The native picker works in the phone's zone, so values are parsed and formatted in it and never pass through UTC.
function NativeDatePicker({ mode, value, language, minimumDate, maximumDate, onChange, onDismiss }: DatePickerProps) {
  const format = mode === 'date' ? DATE_FORMAT : TIME_FORMAT;
  // Android reopens its dialog at `value` whenever a callback changes identity, which discards the user's selection.
  const callbacks = useRef({ onChange, onDismiss });
  useLayoutEffect(() => {
    callbacks.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event: unknown, picked: Date) => callbacks.current.onChange(moment(picked).format(format)),
    [format],
  );
  const handleDismiss = useCallback(() => callbacks.current.onDismiss(), []);
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      testID="date-picker"
      mode={mode}
      display={isDialog ? 'default' : iosDisplay}
      is24Hour
      // iOS ignores is24Hour and follows the locale, and plain "en" has a 12-hour clock.
      locale={language === 'en' ? 'en-GB' : language}
      themeVariant="light"
      value={moment(value, format).toDate()}
      minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

export const datePicker: DatePickerAdapter = { isDialog, View: NativeDatePicker };
