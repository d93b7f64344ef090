import { View } from 'react-native';

import { Text, useFormat, type ColorName } from '@/components/common';

export function getAvailabilityColor(available: number): ColorName {
  if (available === 0) return 'muted';
  return available < 0 ? 'danger' : 'success';
}

/** A quantity at the right of a row, above an optional caption. */
export function Figure({ value, caption, color }: { value: number; caption?: string; color?: ColorName }) {
  const { formatNumber } = useFormat();
  return (
    <View className="items-end">
      <Text isTabular variant="header" color={color}>
        {formatNumber(value)}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}
