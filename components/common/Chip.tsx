import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { cardShadow } from './theme';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({ label, isSelected = false, trailingIcon, role = 'button', onPress }: ChipProps) {
  const color = isSelected ? 'white' : 'ink';
  const background = isSelected ? 'border-secondary bg-secondary' : 'border-border-strong bg-white';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1 rounded-3xl border px-4 active:opacity-70 ${background}`}
      onPress={onPress}
    >
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-3xl bg-field px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            className="min-h-12 flex-auto py-1 active:opacity-70"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow justify-center rounded-3xl px-2 ${isSelected ? 'bg-white' : ''}`}
              style={isSelected && cardShadow}
            >
              <Text variant={isSelected ? 'label' : 'detail'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
