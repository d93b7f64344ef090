import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. It moves below the texts when it would squeeze them. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox, or a radio button with `isExclusive`. */
  isChecked?: boolean;
  isExclusive?: boolean;
}

const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 py-2.5';

function CheckMark({ isChecked, isExclusive }: { isChecked: boolean; isExclusive?: boolean }) {
  if (isChecked) return <Icon name={isExclusive ? 'check-circle' : 'checkbox-marked'} color="primary" />;
  return <Icon name={isExclusive ? 'circle-outline' : 'checkbox-blank-outline'} color="muted" />;
}

export function ListRow({ title, subtitle, leading, trailing, onPress, isChecked, isExclusive }: ListRowProps) {
  const isChoice = isChecked !== undefined;
  const isNarrow = useIsNarrow();
  const hasChevron = onPress && !isChoice && !trailing && !(isNarrow && leading);
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className={`shrink grow ${isNarrow ? 'basis-[136px]' : 'basis-[112px]'}`}>
          <Text variant="heading">{title}</Text>
          {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="muted" />}
      {isChoice && <CheckMark isChecked={isChecked} isExclusive={isExclusive} />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  const choiceRole = isExclusive ? 'radio' : 'checkbox';
  return (
    <Pressable
      role={isChoice ? choiceRole : 'button'}
      aria-checked={isChecked}
      className={`${ROW_CLASSES} active:opacity-70`}
      onPress={onPress}
    >
      {content}
    </Pressable>
  );
}
