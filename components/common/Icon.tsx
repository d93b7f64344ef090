import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';

import glyphMap from '@/assets/icons.json';
import iconFont from '@/assets/icons.ttf';

import { colors, tones, type ColorName, type Tone } from './theme';

/** A MaterialCommunityIcons name. After using a new one, run `npm run generate` to add it to the font. */
export type IconName = keyof typeof glyphMap;

export const IconSet = createIconSet(glyphMap, 'growbench-icons', iconFont);

export function Icon({ name, size = 24, color = 'ink' }: { name: IconName; size?: number; color?: ColorName }) {
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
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
