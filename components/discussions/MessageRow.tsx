import { View } from 'react-native';
import type { IMessage, MessageProps } from 'react-native-gifted-chat';

import { Avatar, Tag, Text, useFormat } from '@/components/common';
import { PhotoStrip } from '@/components/media';
import type { ThreadMessage } from '@/services/api';
import { getDateInZone } from '@/utils/dates';

export interface ChatMessage extends IMessage {
  photoKeys: string[];
}

export function toChatMessage({ id, text, photoKeys, createdAt, memberId, memberName }: ThreadMessage): ChatMessage {
  return { _id: id, text, photoKeys, createdAt: new Date(createdAt), user: { _id: memberId, name: memberName } };
}

/** A bubble, with the day above it when that changes. Days and times are in the organization's time zone. */
export function MessageRow({ currentMessage, previousMessage, position }: MessageProps<ChatMessage>) {
  const { formatDay, formatTime, timeZone } = useFormat();
  const { text, photoKeys, createdAt, user } = currentMessage;
  const isOwn = position === 'right';
  const date = getDateInZone(createdAt, timeZone);
  const startsDay = !previousMessage?.createdAt || getDateInZone(previousMessage.createdAt, timeZone) !== date;
  const startsGroup = startsDay || previousMessage.user._id !== user._id;
  const showsAuthor = startsGroup && !isOwn;
  return (
    <View className={`px-4 ${startsGroup ? 'pt-3' : 'pt-1'}`}>
      {startsDay && (
        <View className="items-center pb-3">
          <Tag label={formatDay(date)} />
        </View>
      )}
      <View className={`flex-row gap-2 ${isOwn ? 'justify-end pl-12' : 'pr-6'}`}>
        {!isOwn && <View className="w-8">{showsAuthor && <Avatar name={user.name ?? ''} size={32} />}</View>}
        <View
          className={`shrink gap-1 rounded-2xl px-3 py-2 ${photoKeys.length > 0 ? 'max-w-[220px]' : ''} ${isOwn ? 'bg-success-soft' : 'bg-field'}`}
        >
          {showsAuthor && (
            <Text variant="captionStrong" color="success">
              {user.name}
            </Text>
          )}
          <PhotoStrip photoKeys={photoKeys} size={photoKeys.length === 1 ? 196 : 94} />
          {text ? <Text selectable>{text}</Text> : null}
          <Text variant="tab" color="muted" className="self-end">
            {formatTime(createdAt)}
          </Text>
        </View>
      </View>
    </View>
  );
}
