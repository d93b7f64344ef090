import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 pt-1">
      <Text role="heading" variant="label" color="muted" className="shrink">
        {title}
      </Text>
      <View className="h-px flex-1 bg-border" />
      {detail ? (
        <Text variant="caption" className="shrink">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
