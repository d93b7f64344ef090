import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import { colors, tones, type ColorName, type Tone } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export function Icon({ name, size = 24, color = 'ink' }: { name: IconName; size?: number; color?: ColorName }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconDisc({ name, tone = 'success', size = 40 }: { name: IconName; tone?: Tone; size?: number }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${tones[tone].background}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={tones[tone].color} />
    </View>
  );
}
