import type seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { tones, type Tone } from './theme';

/** A module of @iconify-icons/fluent-emoji-flat. */
export type Picture = typeof seedling;

export function Art({ picture, size }: { picture: Picture; size: number }) {
  return (
    <View aria-hidden>
      <SvgXml
        width={size}
        height={size}
        xml={`<svg viewBox="0 0 ${picture.width} ${picture.height}">${picture.body}</svg>`}
      />
    </View>
  );
}

/** A picture on the indigo disc, or on a soft one when `tone` is given. */
export function ArtDisc({ picture, size = 48, tone }: { picture: Picture; size?: number; tone?: Tone }) {
  const background = tone ? tones[tone].background : 'border-[3px] border-illustration-rim bg-illustration';
  return (
    <View className={`items-center justify-center rounded-full ${background}`} style={{ width: size, height: size }}>
      <Art picture={picture} size={Math.round(size * 0.58)} />
    </View>
  );
}
