import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** What every field takes. `form.getField(name)` supplies value, onChange and error. */
export interface FieldProps<Value, Changed = Value> {
  label: string;
  value: Value;
  onChange: (value: Changed) => void;
  error?: string;
  hint?: string;
  className?: string;
}

type FrameProps = Pick<FieldProps<unknown>, 'error' | 'hint' | 'className'> & { label?: string; children: ReactNode };

export function Field({ label, error, hint, className = '', children }: FrameProps) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1 px-1">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getPillClasses(error?: string): string {
  return `min-h-[52px] flex-row items-center gap-2 rounded-[26px] border bg-field px-4 ${error ? 'border-danger' : 'border-field'}`;
}

interface FieldButtonProps {
  label: string;
  text?: string;
  placeholder: string;
  icon?: IconName;
  error?: string;
  onPress: () => void;
}

/** The grey pill of a field that opens a picker. */
export function FieldButton({ label, text, placeholder, icon, error, onPress }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text || placeholder}`}
      className={`${getPillClasses(error)} active:opacity-70`}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={20} />}
      <Text color={text ? 'ink' : 'muted'} numberOfLines={3} className="flex-1 py-1">
        {text || placeholder}
      </Text>
      <Icon name="chevron-down" size={20} color="muted" />
    </Pressable>
  );
}
