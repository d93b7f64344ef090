import { View } from 'react-native';

import { getInitials } from '@/utils/text';

import { Text } from './Text';
import { pickTone, tones, type Tone } from './theme';

function InitialsDisc({ text, tone, size }: { text: string; tone: Tone; size: number }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${tones[tone].background}`}
      style={{ width: size, height: size }}
    >
      <Text
        variant={size >= 56 ? 'title' : size >= 40 ? 'heading' : 'tab'}
        color={tones[tone].color}
        allowFontScaling={false}
      >
        {text}
      </Text>
    </View>
  );
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return <InitialsDisc text={getInitials(name)} tone={pickTone(name)} size={size} />;
}

export function AvatarStack({ names, maxCount = 3 }: { names: string[]; maxCount?: number }) {
  const hiddenCount = names.length - maxCount;
  const discs = names.slice(0, maxCount).map((name) => <Avatar key={name} name={name} size={28} />);
  if (hiddenCount > 0) discs.push(<InitialsDisc key="more" text={`+${hiddenCount}`} tone="info" size={28} />);
  return (
    <View accessible role="img" aria-label={names.join(', ')} className="flex-row pl-1.5">
      {discs.map((disc, index) => (
        <View key={index} className="-ml-1.5 rounded-full border-2 border-white">
          {disc}
        </View>
      ))}
    </View>
  );
}
