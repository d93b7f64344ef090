import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ArtDisc, type Picture } from '../Art';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { colors } from '../theme';
import { Field, type FieldProps } from './Field';
import { toggleValue, type Option } from './SelectField';

export function ChipField<Value extends string | number>({
  value,
  onChange,
  options,
  ...frame
}: FieldProps<Value | undefined, Value> & { options: Option<Value>[] }) {
  return (
    <Field {...frame}>
      <View role="radiogroup" aria-label={frame.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

export function MultiChipField<Value extends string>({
  value,
  onChange,
  options,
  ...frame
}: FieldProps<Value[]> & { options: Option<Value>[] }) {
  return (
    <Field {...frame}>
      <View className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isSelected = value.includes(option.value);
          return (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              isSelected={isSelected}
              trailingIcon={isSelected ? 'check' : undefined}
              onPress={() => onChange(toggleValue(value, option.value))}
            />
          );
        })}
      </View>
    </Field>
  );
}

const pickerStyle = {
  minHeight: 52,
  borderWidth: 0,
  backgroundColor: colors.field,
  color: colors.ink,
  fontFamily: 'Inter_400Regular',
  fontSize: 15,
};

/** The platform's own picker, for a short fixed list that always has a value. */
export function PickerField<Value extends string | number>({
  value,
  onChange,
  options,
  ...frame
}: FieldProps<Value> & { options: Option<Value>[] }) {
  return (
    <Field {...frame}>
      <View className="overflow-hidden rounded-[26px] bg-field px-3">
        <Picker
          accessibilityLabel={frame.label}
          selectedValue={value}
          style={pickerStyle}
          itemStyle={{ height: 120, fontSize: 17, color: colors.ink }}
          onValueChange={(_value, index) => onChange(options[index]?.value ?? value)}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

/** The whole row is the target, because a native switch alone is smaller than a gloved thumb. */
export function SwitchField({ label, value, onChange, hint, error, className }: FieldProps<boolean>) {
  return (
    <Field error={error} className={className}>
      <Pressable
        role="switch"
        aria-checked={value}
        aria-label={label}
        className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-70"
        onPress={() => onChange(!value)}
      >
        <View className="flex-1">
          <Text variant="heading">{label}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
        <View
          className={`h-8 w-[52px] justify-center rounded-full px-1 ${value ? 'items-end bg-primary' : 'items-start bg-muted'}`}
        >
          <View className="h-6 w-6 rounded-full bg-white" />
        </View>
      </Pressable>
    </Field>
  );
}

/** Picks an `iconName` from `plantPictures` or `workPictures`. */
export function PictureField({
  value,
  onChange,
  pictures,
  ...frame
}: FieldProps<string> & { pictures: Record<string, Picture> }) {
  const { t } = useTranslation();
  return (
    <Field {...frame}>
      <View role="radiogroup" aria-label={frame.label} className="flex-row flex-wrap gap-1">
        {Object.entries(pictures).map(([name, picture], index) => (
          <Pressable
            key={name}
            role="radio"
            aria-checked={name === value}
            aria-label={t('common.pictureNumber', { number: index + 1 })}
            className={`rounded-full border-[3px] active:opacity-70 ${name === value ? 'border-primary' : 'border-white'}`}
            onPress={() => onChange(name)}
          >
            <ArtDisc picture={picture} tone={name === value ? 'success' : 'neutral'} />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
