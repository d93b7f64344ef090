import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArtDisc, Card, Icon, Text, useFormat, useIsNarrow } from '@/components/common';
import type { KnowledgeItem } from '@/services/api';

import { getItemPicture } from './pictures';

interface ItemCardProps {
  item: KnowledgeItem;
  /** Shown below the title. */
  children: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ItemCard({ item, children, trailing, onPress }: ItemCardProps) {
  const { pickText } = useFormat();
  const isNarrow = useIsNarrow();
  return (
    <Card className="flex-row items-center gap-3" onPress={onPress}>
      <ArtDisc picture={getItemPicture(item)} />
      <View className="flex-1 gap-1">
        <Text variant="heading">{pickText(item.title)}</Text>
        <View className="flex-row">{children}</View>
      </View>
      {trailing ?? (!isNarrow && <Icon name="chevron-right" color="muted" />)}
    </Card>
  );
}
