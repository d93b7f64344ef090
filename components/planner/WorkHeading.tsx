import { View } from 'react-native';

import { ArtDisc, getPicture, Text, useIsNarrow } from '@/components/common';
import type { AssignmentDetail } from '@/services/api';
import { joinParts } from '@/utils/text';

import { useActivityTypes } from './useActivityTypes';

const SPACE_BEFORE_SHORT_WORD = / (?=[^\s·]{1,2}(?: |$))/g;

/** "Lavender 2 L · Tunnel 4". A line never breaks before a short word such as "L" or "4". */
export function describeCrop({ productName, locationName }: Pick<AssignmentDetail, 'productName' | 'locationName'>) {
  return joinParts(productName, locationName).replace(SPACE_BEFORE_SHORT_WORD, '\u00a0');
}

interface WorkHeadingProps {
  activityTypeId: string;
  /** Follows the activity's name, such as a crew or a person. */
  titleSuffix?: string;
  subtitle?: string;
  /** The planned time of day. */
  start?: string;
}

/** The picture and name of a piece of work. On a narrow screen the start goes above the name, and the subtitle below the picture. */
export function WorkHeading({ activityTypeId, titleSuffix, subtitle, start }: WorkHeadingProps) {
  const { getType, getTypeName } = useActivityTypes();
  const isNarrow = useIsNarrow();
  const startText = start ? (
    <Text variant="heading" isTabular>
      {start}
    </Text>
  ) : null;
  const subtitleText = subtitle ? (
    <Text variant="detail" numberOfLines={4}>
      {subtitle}
    </Text>
  ) : null;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <ArtDisc picture={getPicture(getType(activityTypeId)?.iconName)} />
        <View className="flex-1">
          {isNarrow && startText}
          <Text variant="heading">{joinParts(getTypeName(activityTypeId), titleSuffix)}</Text>
          {!isNarrow && subtitleText}
        </View>
        {!isNarrow && startText}
      </View>
      {isNarrow && subtitleText}
    </View>
  );
}
