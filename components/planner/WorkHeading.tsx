import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArtDisc, getPicture, Text } from '@/components/common';
import type { AssignmentDetail } from '@/services/api';
import { joinParts } from '@/utils/text';

import { useActivityTypes } from './useActivityTypes';

/** "Lavender 2 L · Tunnel 4". The location moves to the next line as a whole. */
export function describeCrop({ productName, locationName }: Pick<AssignmentDetail, 'productName' | 'locationName'>) {
  return joinParts(productName, locationName?.replaceAll(' ', '\u00a0'));
}

interface WorkHeadingProps {
  activityTypeId: string;
  /** Follows the activity's name, such as a crew or a person. */
  titleSuffix?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The picture and name of a piece of work. */
export function WorkHeading({ activityTypeId, titleSuffix, subtitle, trailing }: WorkHeadingProps) {
  const { getType, getTypeName } = useActivityTypes();
  return (
    <View className="flex-row items-center gap-3">
      <ArtDisc picture={getPicture(getType(activityTypeId)?.iconName)} />
      <View className="flex-1">
        <Text variant="heading">{joinParts(getTypeName(activityTypeId), titleSuffix)}</Text>
        {subtitle ? (
          <Text variant="detail" numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
