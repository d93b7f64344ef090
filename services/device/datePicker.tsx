import DateTimePicker from '@react-native-community/datetimepicker';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { DATE_FORMAT, moment, TIME_FORMAT } from '@/utils/dates';

import type { DatePickerAdapter, DatePickerProps } from './adapters';

const isDialog = Platform.OS === 'android';

// The native picker works in the phone's zone, so values are parsed and formatted in it and never pass through UTC.
function NativeDatePicker({ mode, value, language, minimumDate, maximumDate, onChange, onDismiss }: DatePickerProps) {
  const format = mode === 'date' ? DATE_FORMAT : TIME_FORMAT;
  // Android reopens its dialog when `value` is a new object.
  const date = useMemo(() => moment(value, format).toDate(), [value, format]);
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      testID="date-picker"
      mode={mode}
      display={isDialog ? 'default' : iosDisplay}
      is24Hour
      locale={language}
      themeVariant="light"
      value={date}
      minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined}
      onValueChange={(_event, picked) => onChange(moment(picked).format(format))}
      onDismiss={onDismiss}
    />
  );
}

export const datePicker: DatePickerAdapter = { isDialog, View: NativeDatePicker };
