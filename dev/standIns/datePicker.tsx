import { colors } from '@/components/common';
import type { DatePickerAdapter } from '@/services/device/adapters';

const style = {
  height: 52,
  padding: '0 20px',
  border: 0,
  borderRadius: 26,
  background: colors.field,
  font: '18px Inter_500Medium',
};

export const datePicker: DatePickerAdapter = {
  isDialog: false,
  View: ({ mode, value, minimumDate, maximumDate, onChange }) => (
    <input
      aria-label={`Pick a ${mode}`}
      type={mode}
      style={style}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  ),
};
