import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc, Text, useFormat } from '@/components/common';
import type { Commitment } from '@/services/api';
import { joinParts } from '@/utils/text';

export type DeliveryTerms = Pick<Commitment, 'customerName' | 'week' | 'reference'>;

export function DeliveryHeading({ terms, action }: { terms: DeliveryTerms; action?: ReactNode }) {
  const { formatWeek, formatWeekStart } = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name="truck-outline" size={52} />
      <View className="flex-1">
        <Text variant="title">{terms.customerName}</Text>
        <Text variant="detail">{joinParts(formatWeek(terms.week), formatWeekStart(terms.week), terms.reference)}</Text>
      </View>
      {action}
    </View>
  );
}
