import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { parseDecimal } from '@/utils/text';

import { IconButton } from '../Button';
import { Text } from '../Text';
import { colors } from '../theme';
import { Field, type FieldProps } from './Field';
import { TextField } from './TextField';

export const MAX_QUANTITY = 100_000_000;

/** The value is undefined while the field is blank, and NaN while its text is not a number. */
interface NumberProps extends FieldProps<number | undefined> {
  allowsDecimals?: boolean;
}

/** Keeps the typed text, such as "2,", for as long as it stands for the value. */
function useNumberText({ value, onChange, allowsDecimals }: NumberProps) {
  const { language } = useTranslation().i18n;
  const [typedText, setTypedText] = useState('');
  const formattedText = value?.toLocaleString(language, { useGrouping: false, maximumFractionDigits: 2 }) ?? '';
  return {
    text: Object.is(parseDecimal(typedText), value) ? typedText : formattedText,
    inputMode: allowsDecimals ? ('decimal' as const) : ('numeric' as const),
    setText: (text: string) => {
      setTypedText(text);
      onChange(parseDecimal(text));
    },
  };
}

interface NumberFieldProps extends NumberProps {
  unit?: string;
  isLabelHidden?: boolean;
  placeholder?: string;
}

export function NumberField({ unit, isLabelHidden, placeholder, ...props }: NumberFieldProps) {
  const { text, inputMode, setText } = useNumberText(props);
  const { label, error, hint, className } = props;
  const trailing = unit ? <Text variant="detail">{unit}</Text> : undefined;
  return (
    <TextField
      {...{ label, error, hint, className, isLabelHidden, placeholder, inputMode, trailing }}
      selectTextOnFocus
      value={text}
      onChange={setText}
    />
  );
}

interface StepperProps extends NumberProps {
  step?: number;
  maximum?: number;
  /** Shown under the figure, such as "500 now, 480 after". */
  caption?: ReactNode;
}

/** A large quantity that can be stepped with gloves on, or typed. */
export function Stepper({ step = 1, maximum = MAX_QUANTITY, caption, ...props }: StepperProps) {
  const { t } = useTranslation();
  const { text, inputMode, setText } = useNumberText(props);
  const changeBy = (difference: number) =>
    props.onChange(Math.min(maximum, Math.max(0, (props.value || 0) + difference)));
  return (
    <Field error={props.error} hint={props.hint} className={props.className}>
      <View className="flex-row items-center gap-2">
        <IconButton label={t('common.decrease')} icon="minus" size={64} onPress={() => changeBy(-step)} />
        <TextInput
          aria-label={props.label}
          placeholder="0"
          placeholderTextColor={colors.muted}
          allowFontScaling={false}
          selectTextOnFocus
          inputMode={inputMode}
          maxLength={12}
          className="h-16 min-w-0 flex-1 p-0 text-center font-bold text-ink outline-none"
          style={{ fontSize: text.length > 4 ? 26 : 48 }}
          value={text}
          onChangeText={setText}
        />
        <IconButton label={t('common.increase')} icon="plus" size={64} onPress={() => changeBy(step)} />
      </View>
      {caption ? (
        <Text variant="detail" className="text-center">
          {caption}
        </Text>
      ) : null}
    </Field>
  );
}

/** Takes hours, with decimals, for a value in minutes. */
export function HoursField({
  value,
  onChange,
  ...props
}: FieldProps<number | undefined> & { isLabelHidden?: boolean }) {
  const { t } = useTranslation();
  const [typedHours, setTypedHours] = useState<number>();
  const toMinutes = (hours?: number) => hours && Math.round(hours * 60);
  const handleChange = (hours?: number) => {
    setTypedHours(hours);
    onChange(toMinutes(hours));
  };
  const hours = Object.is(toMinutes(typedHours), value) ? typedHours : value && value / 60;
  return <NumberField {...props} allowsDecimals unit={t('common.hoursUnit')} value={hours} onChange={handleChange} />;
}
