import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './theme';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

/** A tinted strip, such as "Plan changed · Trimming is now at 13:00". */
export function Notice({ title, message, tone = 'warning', icon, onPress }: NoticeProps) {
  const { color, background } = tones[tone];
  const classes = `min-h-12 flex-row items-center gap-2.5 rounded-2xl px-3.5 py-2.5 ${background}`;
  const defaultIcon = tone === 'danger' || tone === 'warning' ? 'alert-circle-outline' : 'information-outline';
  const content = (
    <>
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <Text variant="detail" color={color} className="flex-1">
        {title && (
          <Text variant="label" color={color}>
            {`${title} · `}
          </Text>
        )}
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Pressable role="button" className={`${classes} active:opacity-70`} onPress={onPress}>
      {content}
      <Icon name="chevron-right" size={20} color={color} />
    </Pressable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} className={classes}>
      {content}
    </View>
  );
}
