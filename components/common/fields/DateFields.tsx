import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, addWeeks, getMondayOfWeek, getWeekOfDate, listWeeks } from '@/utils/dates';

import { Button, IconButton } from '../Button';
import { useServices } from '../services';
import { Sheet } from '../Sheet';
import { useFormat, useToday } from '../useFormat';
import { Field, FieldButton, type FieldProps } from './Field';
import { SelectField, type Option } from './SelectField';

const SELECTABLE_WEEK_COUNT = 104;

interface DateLimits {
  minimumDate?: string;
  maximumDate?: string;
}

interface DatePickerSheetProps extends DateLimits {
  title: string;
  mode: 'date' | 'time';
  initialValue: string;
  onPick: (value: string) => void;
  onClose: () => void;
}

function clampDate(date: string, { minimumDate, maximumDate }: DateLimits): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** The platform's date or time picker, open while it is rendered. */
export function DatePickerSheet({ title, initialValue, onPick, onClose, ...pickerProps }: DatePickerSheetProps) {
  const { t, i18n } = useTranslation();
  const { datePicker } = useServices().adapters;
  // iOS shows the nearest allowed date without reporting it, so "Done" would confirm another one.
  const [value, setValue] = useState(clampDate(initialValue, pickerProps));
  const confirmValue = (picked: string) => {
    onClose();
    onPick(picked);
  };
  const picker = (
    <datePicker.View
      {...pickerProps}
      value={value}
      language={i18n.language}
      onChange={datePicker.isDialog ? confirmValue : setValue}
      onDismiss={onClose}
    />
  );
  if (datePicker.isDialog) return picker;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => confirmValue(value)} />}
    >
      {picker}
    </Sheet>
  );
}

type OptionalFieldProps = FieldProps<string | undefined, string> & { onClear?: () => void };

function PickerInput({
  mode,
  label,
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...frame
}: OptionalFieldProps & DateLimits & { mode: 'date' | 'time' }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  return (
    <Field label={label} {...frame}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <FieldButton
            label={label}
            text={value && isDate ? formatDate(value, 'full') : value}
            placeholder={t('common.choose')}
            icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
            error={frame.error}
            onPress={() => setIsOpen(true)}
          />
        </View>
        {onClear && value ? <IconButton label={t('common.clear')} icon="close" onPress={onClear} /> : null}
      </View>
      {isOpen && (
        <DatePickerSheet
          {...{ mode, minimumDate, maximumDate }}
          title={label}
          initialValue={value || (isDate ? today : '07:00')}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** The value is a calendar date such as "2027-02-15". */
export function DateField(props: OptionalFieldProps & DateLimits) {
  return <PickerInput mode="date" {...props} />;
}

/** The value is a time of day such as "07:00". */
export function TimeField(props: OptionalFieldProps) {
  return <PickerInput mode="time" {...props} />;
}

/** The value is an ISO week such as "2027-W14". The list starts `pastWeekCount` weeks before this one. */
export function WeekField({ pastWeekCount = 0, ...props }: OptionalFieldProps & { pastWeekCount?: number }) {
  const { formatWeek, formatDate } = useFormat();
  const weeks = listWeeks(addWeeks(getWeekOfDate(useToday()), -pastWeekCount), SELECTABLE_WEEK_COUNT);
  if (props.value && !weeks.includes(props.value)) weeks.unshift(props.value);
  const options = weeks.map((week): Option => {
    const monday = getMondayOfWeek(week);
    return {
      value: week,
      label: formatWeek(week),
      detail: `${formatDate(monday)} – ${formatDate(addDays(monday, 6), 'full')}`,
    };
  });
  return <SelectField {...props} icon="calendar-week-outline" options={options} />;
}
