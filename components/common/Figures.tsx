import { View } from 'react-native';

import { Text } from './Text';
import { tones, type Tone } from './theme';

/** The figures belong in text beside it, so screen readers skip the bar. */
export function ProgressBar({ value, total, className = '' }: { value: number; total: number; className?: string }) {
  const percentage = total > 0 ? Math.min(100, Math.max(0, (100 * value) / total)) : 0;
  return (
    <View aria-hidden className={`h-2 overflow-hidden rounded-full bg-border ${className}`}>
      <View className="h-2 rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}

/** A large figure on a tint. Several share a `Columns`. */
export function StatTile({ value, label, tone }: { value: string; label: string; tone: Tone }) {
  const { color, background } = tones[tone];
  return (
    <View accessible className={`grow rounded-2xl px-3 py-2.5 ${background}`}>
      <Text variant={value.length > 5 ? 'title' : 'display'} color={color}>
        {value}
      </Text>
      <Text variant="detail" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** A caption above a value, such as "Sown" and "11 Jan". */
export function LabeledValue({ label, value, className = '' }: { label: string; value: string; className?: string }) {
  return (
    <View accessible className={className}>
      <Text variant="caption">{label}</Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}
