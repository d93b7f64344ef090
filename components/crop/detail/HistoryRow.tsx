import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconDisc, Text, useFormat } from '@/components/common';
import { PhotoStrip } from '@/components/media';
import type { BatchEvent } from '@/services/api';
import { getFirstName, joinParts } from '@/utils/text';

import { eventIcons, useDescribeEvent } from '../events/useDescribeEvent';

interface HistoryRowProps {
  event: BatchEvent;
  isPending?: boolean;
  /** False for the oldest row, where the timeline ends. */
  hasConnector?: boolean;
  onPress?: () => void;
}

export function HistoryRow({ event, isPending, hasConnector, onPress }: HistoryRowProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatSignedNumber } = useFormat();
  const title = useDescribeEvent()(event);
  const content = (
    <>
      <View className="flex-1">
        <Text variant="heading" className={event.isReversed ? 'line-through' : ''}>
          {title}
        </Text>
        <Text variant="caption">
          {joinParts(
            getFirstName(event.memberName),
            formatDateTime(event.at),
            isPending && t('common.waitingToSend'),
            event.isReversed && t('crop.events.reversed'),
          )}
        </Text>
      </View>
      {event.delta ? (
        <Text
          variant="heading"
          isTabular
          color={event.kind === 'loss' && !event.isReversed ? 'danger' : 'ink'}
          className="shrink-0"
        >
          {formatSignedNumber(event.delta)}
        </Text>
      ) : null}
    </>
  );
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconDisc {...eventIcons[event.kind]} size={36} />
        {hasConnector && <View className="-mb-2.5 w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 gap-1">
        {onPress ? (
          <Pressable role="button" className="min-h-12 flex-row gap-2 active:opacity-70" onPress={onPress}>
            {content}
          </Pressable>
        ) : (
          <View className="min-h-12 flex-row gap-2">{content}</View>
        )}
        {event.note ? <Text className="-mt-1.5">{event.note}</Text> : null}
        <PhotoStrip photoKeys={event.photoKeys} />
      </View>
    </View>
  );
}
