import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './theme';

/** A status in words, such as "Draft" or "Growing". */
export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { color, background } = tones[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${background}`}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count, className = '' }: { count: number; className?: string }) {
  if (count <= 0) return null;
  return (
    <View className={`h-5 min-w-5 items-center justify-center rounded-full bg-badge px-1 ${className}`}>
      <Text variant="tab" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
