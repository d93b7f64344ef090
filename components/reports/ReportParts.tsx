import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, ProgressBar, Text } from '@/components/common';

export function TotalCard({ figure, caption, children }: { figure: string; caption: string; children?: ReactNode }) {
  return (
    <Card className="gap-2">
      <View accessible>
        <Text variant="display">{figure}</Text>
        <Text variant="detail">{caption}</Text>
      </View>
      {children}
    </Card>
  );
}

interface RankedRowProps {
  label: string;
  detail: string;
  figure: string;
  value: number;
  /** The value that fills the bar. */
  largestValue: number;
  leading?: ReactNode;
}

/** One bar of a horizontal bar chart. */
export function RankedRow({ label, detail, figure, value, largestValue, leading }: RankedRowProps) {
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      {leading}
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="heading" className="shrink">
            {label}
          </Text>
          <Text variant="heading" isTabular>
            {figure}
          </Text>
        </View>
        <ProgressBar value={Math.abs(value)} total={Math.abs(largestValue)} />
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </View>
  );
}
